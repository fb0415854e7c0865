import { setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { composeAsync } from 'expo-mail-composer';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance } from 'react-native';
import { copyToClipboard } from '../clipboard';
import { openDialer } from '../dialer';
import { haptics } from '../haptics';
import { systemClock } from '../localization';
import { mail } from '../mail';
import { openSqliteConnection } from '../sqlite';
import { createSystemUi } from '../systemUi';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function setSystemTimeZone(timeZone: string) {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);
}

it('opens the database on a connection of its own', async () => {
  await openSqliteConnection();
  expect(openDatabaseAsync).toHaveBeenCalledWith('monooto.db', { useNewConnection: true });
});

it('asks the system for the time zone on every call', () => {
  setSystemTimeZone('Asia/Tokyo');
  systemClock.getTimeZone();
  setSystemTimeZone('Europe/London');
  expect(systemClock.getTimeZone()).toBe('Europe/London');
});

it('uses the default zone of Intl when Intl rejects the system zone', () => {
  setSystemTimeZone('GMT+09:00');
  expect(systemClock.getTimeZone()).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});

it('opens the dialer with a tel: URL', async () => {
  await openDialer('110');
  expect(openURL).toHaveBeenCalledWith('tel:110');
});

it('composes plain text with no recipient', async () => {
  await mail.composeMessage({ subject: 'Subject', body: '<b>Body</b>' });
  expect(composeAsync).toHaveBeenCalledWith({
    recipients: [],
    subject: 'Subject',
    body: '<b>Body</b>',
    isHtml: false,
  });
});

it('rejects when the clipboard reports a failure', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);
  await expect(copyToClipboard('text')).rejects.toThrow('setStringAsync returned false');
});

it('plays a light impact at the start', async () => {
  await haptics.playStartFeedback();
  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('returns native views to the system scheme for the automatic appearance', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  createSystemUi().setAppearance('automatic');
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
