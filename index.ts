import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { App } from './src/App';
import { createDatabase } from './src/database/database';
import { copyToClipboard } from './src/platform/clipboard';
import { openDialer } from './src/platform/dialer';
import { pickFile } from './src/platform/filePicker';
import { haptics } from './src/platform/haptics';
import { getDeviceLanguageCodes, systemClock } from './src/platform/localization';
import { mail } from './src/platform/mail';
import { NativeDateTimePicker } from './src/platform/NativeDateTimePicker';
import { createNotifier } from './src/platform/notifier';
import { sharing } from './src/platform/sharing';
import { openSqliteConnection } from './src/platform/sqlite';
import { createSystemUi } from './src/platform/systemUi';
import type { AppServices } from './src/services/types';

const services: AppServices = {
  database: createDatabase(openSqliteConnection),
  clock: systemClock,
  notifier: createNotifier(),
  haptics,
  sharing,
  mail,
  preferenceStore: AsyncStorage,
  systemUi: createSystemUi(),
  DateTimePicker: NativeDateTimePicker,
  copyToClipboard,
  openDialer,
  pickFile,
  createId: randomUUID,
  getDeviceLanguageCodes,
  logError: (error) => console.error(error),
};

registerRootComponent(() => createElement(App, { services }));
