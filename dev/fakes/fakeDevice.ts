/** Fakes of the device services that a browser lacks, shared by the preview and the tests. */
import type { Appearance } from '../../src/domain/settings';
import type {
  AppServices,
  NotificationPermission,
  TimerNotification,
} from '../../src/services/types';

export const FAULTS = [
  'write-error',
  'read-error',
  'open-error',
  'notifications-denied',
  'no-mail',
  'device-error',
  'share-pending',
  'render-error',
] as const;
export type Fault = (typeof FAULTS)[number];

export interface SharedFile {
  name: string;
  mimeType: string;
  /** For a PDF, the HTML that would be printed. */
  text: string;
}

interface DeviceState {
  permission: NotificationPermission;
  permissionRequestCount: number;
  notification: TimerNotification | null;
  lastHaptic: 'start' | 'stop' | null;
  clipboardText: string | null;
  dialedNumber: string | null;
  mailMessage: { subject: string; body: string } | null;
  sharedFile: SharedFile | null;
  shareCount: number;
  hasOpenedSystemSettings: boolean;
  appearance: Appearance;
  backgroundColor: string | null;
  isSplashScreenVisible: boolean;
}

export interface FakeDevice {
  services: Pick<
    AppServices,
    'notifier' | 'haptics' | 'sharing' | 'mail' | 'systemUi' | 'copyToClipboard' | 'openDialer'
  >;
  getState: () => DeviceState;
  setState: (changes: Partial<DeviceState>) => void;
  subscribe: (onChange: () => void) => () => void;
  /** Without a subscriber, the response is kept for the next one, as on a cold start. */
  pressNotificationStop: (eventId: string) => void;
}

/** `faults` is read on every call, so a test can change it at any time. */
export function createFakeDevice(faults: ReadonlySet<Fault>): FakeDevice {
  let state: DeviceState = {
    permission: 'undetermined',
    permissionRequestCount: 0,
    notification: null,
    lastHaptic: null,
    clipboardText: null,
    dialedNumber: null,
    mailMessage: null,
    sharedFile: null,
    shareCount: 0,
    hasOpenedSystemSettings: false,
    appearance: 'automatic',
    backgroundColor: null,
    isSplashScreenVisible: true,
  };
  const stateListeners = new Set<() => void>();
  let stopListener: ((eventId: string) => void) | null = null;
  const pendingStopEventIds: string[] = [];

  function setState(changes: Partial<DeviceState>): void {
    state = { ...state, ...changes };
    stateListeners.forEach((listener) => listener());
  }

  async function recordCall(changes: Partial<DeviceState>): Promise<void> {
    if (faults.has('device-error')) throw new Error('Injected fault: device-error');
    setState(changes);
  }

  async function shareFile(sharedFile: SharedFile): Promise<void> {
    await recordCall({ sharedFile, shareCount: state.shareCount + 1 });
    if (faults.has('share-pending')) await new Promise<never>(() => undefined);
  }

  return {
    getState: () => state,
    setState,
    subscribe(onChange) {
      stateListeners.add(onChange);
      return () => stateListeners.delete(onChange);
    },
    pressNotificationStop(eventId) {
      if (stopListener) stopListener(eventId);
      else pendingStopEventIds.push(eventId);
    },
    services: {
      notifier: {
        getPermission: async () => state.permission,
        requestPermission: () =>
          recordCall({
            permission: faults.has('notifications-denied') ? 'denied' : 'granted',
            permissionRequestCount: state.permissionRequestCount + 1,
          }),
        openSystemSettings: () => recordCall({ hasOpenedSystemSettings: true }),
        showNotification: (notification) => recordCall({ notification }),
        dismissNotification: () => recordCall({ notification: null }),
        subscribeToStop(listener) {
          stopListener = listener;
          pendingStopEventIds.splice(0).forEach((eventId) => listener(eventId));
          return () => {
            stopListener = null;
          };
        },
      },
      haptics: {
        playStartFeedback: () => recordCall({ lastHaptic: 'start' }),
        playStopFeedback: () => recordCall({ lastHaptic: 'stop' }),
      },
      sharing: {
        shareTextFile: shareFile,
        sharePdf: (name, html) => shareFile({ name, mimeType: 'text/html', text: html }),
        deleteSharedFiles: () => recordCall({ sharedFile: null }),
      },
      mail: {
        isAvailable: async () => !faults.has('no-mail'),
        composeMessage: (mailMessage) => recordCall({ mailMessage }),
      },
      systemUi: {
        setAppearance: (appearance) => setState({ appearance }),
        setBackgroundColor: (backgroundColor) => recordCall({ backgroundColor }),
        hideSplashScreen: () => setState({ isSplashScreenVisible: false }),
      },
      copyToClipboard: (clipboardText) => recordCall({ clipboardText }),
      openDialer: (dialedNumber) => recordCall({ dialedNumber }),
    },
  };
}
