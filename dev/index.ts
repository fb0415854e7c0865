import '@expo/metro-runtime';
import './preview.css';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createDatabase } from '../src/database/database';
import { copyToClipboard } from '../src/platform/clipboard';
import { getDeviceLanguageCodes, systemClock } from '../src/platform/localization';
import { openSqliteConnection } from '../src/platform/sqlite';
import type { AppServices } from '../src/services/types';
import { DevicePanel } from './DevicePanel';
import { BrowserDateTimePicker } from './fakes/BrowserDateTimePicker';
import { createFakeDevice, FAULTS, type Fault } from './fakes/fakeDevice';
import { openFaultyConnection } from './fakes/faultyConnection';
import { pickBrowserFile } from './fakes/pickBrowserFile';
import { loadDataScenario } from './scenarios';

const faults = new Set<Fault>();
const device = createFakeDevice(faults);

const services: AppServices = {
  ...device.services,
  database: createDatabase(() => openFaultyConnection(openSqliteConnection, faults)),
  clock: systemClock,
  preferenceStore: AsyncStorage,
  DateTimePicker: (pickerProps) => {
    if (faults.has('render-error')) throw new Error('Injected fault: render-error');
    return createElement(BrowserDateTimePicker, pickerProps);
  },
  copyToClipboard,
  pickFile: pickBrowserFile,
  createId: randomUUID,
  getDeviceLanguageCodes,
  // An injected fault is expected, and console.error would cover the app with Expo's overlay.
  logError: (error) => (faults.size > 0 ? console.info(error) : console.error(error)),
};

/** A data scenario is removed from the URL once loaded, so that a reload keeps later changes. */
async function applyUrlScenarios(): Promise<void> {
  const url = new URL(window.location.href);
  const names = url.searchParams.getAll('scenario');
  for (const name of names) {
    if (FAULTS.some((fault) => fault === name)) continue;
    await loadDataScenario(services, name, url.searchParams);
    url.searchParams.delete('scenario', name);
  }
  window.history.replaceState(null, '', url);
  FAULTS.filter((fault) => names.includes(fault)).forEach((fault) => faults.add(fault));
}

async function startPreview(): Promise<void> {
  await applyUrlScenarios().catch(services.logError);
  device.setState({ permission: faults.has('notifications-denied') ? 'denied' : 'granted' });
  registerRootComponent(() => createElement(App, { services }));
  const panelElement = document.body.appendChild(document.createElement('aside'));
  createRoot(panelElement).render(createElement(DevicePanel, { device }));
}

void startPreview();
