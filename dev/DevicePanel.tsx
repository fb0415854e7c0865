import { useSyncExternalStore, type ReactNode } from 'react';
import { FAULTS, type FakeDevice, type SharedFile } from './fakes/fakeDevice';
import { DATA_SCENARIOS } from './scenarios';

function ScenarioLinks({ names }: { names: readonly string[] }): ReactNode {
  return names.map((name) => (
    <a key={name} href={`?scenario=${name}`}>
      {name}
    </a>
  ));
}

/** Downloads a text file, or opens a report's HTML in a tab from which it can be printed. */
function openSharedFile({ name, mimeType, text }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  if (mimeType === 'text/html') link.target = '_blank';
  else link.download = name;
  link.click();
}

/** The scenario links, and what the app has asked of the fake device. */
export function DevicePanel({ device }: { device: FakeDevice }): ReactNode {
  const { notification, dialedNumber, mailMessage, sharedFile } = useSyncExternalStore(
    device.subscribe,
    device.getState,
  );
  return (
    <>
      <h2>Sample data (replaces the preview’s data)</h2>
      <nav>
        <ScenarioLinks names={Object.keys(DATA_SCENARIOS)} />
      </nav>
      <h2>Faults</h2>
      <nav>
        <a href="/">none</a>
        <ScenarioLinks names={FAULTS} />
      </nav>
      {notification && (
        <>
          <h2>Notification</h2>
          <pre>{`${notification.title}\n${notification.body}`}</pre>
          <button onClick={() => device.pressNotificationStop(notification.eventId)}>
            {notification.stopLabel}
          </button>
        </>
      )}
      {dialedNumber && (
        <>
          <h2>Dialer</h2>
          <pre id="dialed-number">{dialedNumber}</pre>
        </>
      )}
      {mailMessage && (
        <>
          <h2>Mail composer: {mailMessage.subject}</h2>
          <pre>{mailMessage.body}</pre>
        </>
      )}
      {sharedFile && (
        <>
          <h2>Share sheet</h2>
          <button onClick={() => openSharedFile(sharedFile)}>{sharedFile.name}</button>
          <input id="shared-file" type="hidden" value={sharedFile.text} />
        </>
      )}
    </>
  );
}
