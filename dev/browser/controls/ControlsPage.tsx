import { sortBy } from 'es-toolkit';
import { type ReactElement, useRef, useState } from 'react';

import type { PhoneName, RemoteServices } from '../../server/createSimulator';
import { NOTIFICATION_TAP_EVENT } from '../notificationTapEvent';
import { PhoneControlsForm } from './PhoneControlsForm';

interface Props {
  servicesByPhone: Record<PhoneName, RemoteServices>;
}

export function ControlsPage({ servicesByPhone }: Props): ReactElement {
  const [phoneName, setPhoneName] = useState<PhoneName>('first');
  const [isInstalling, setIsInstalling] = useState(false);
  const [statusMessage, setStatusMessage] = useState('');
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { notificationScheduler, simulator } = servicesByPhone[phoneName];

  /** Unmounts the app while `replaceData` runs, so that it cannot write to the erased phone. */
  function reinstallApp(replaceData: () => Promise<void>): void {
    setIsInstalling(true);
    setStatusMessage('');
    replaceData()
      .catch((error: Error) => setStatusMessage(error.message))
      .finally(() => setIsInstalling(false));
  }

  async function tapNextNotification(): Promise<void> {
    const [notification] = sortBy(await notificationScheduler.listPendingNotifications(), [
      'fireAt',
    ]);
    if (!notification) {
      setStatusMessage('No notification is scheduled.');
      return;
    }
    setStatusMessage(`${notification.title}: ${notification.body}`);
    frameRef.current?.contentWindow?.dispatchEvent(
      new CustomEvent(NOTIFICATION_TAP_EVENT, { detail: notification.recordId }),
    );
  }

  return (
    <>
      <div className="phone">
        {isInstalling ? (
          'Installing…'
        ) : (
          <iframe ref={frameRef} title="Hearthfile" src={`/app/?phone=${phoneName}`} />
        )}
      </div>
      <aside>
        <h1>Phone controls</h1>
        <p role="status">{statusMessage}</p>
        <fieldset disabled={isInstalling}>
          <legend>Data</legend>
          <label>
            Phone
            <select
              value={phoneName}
              onChange={({ target }) => setPhoneName(target.value as PhoneName)}
            >
              <option value="first">First</option>
              <option value="second">Second, same drive</option>
            </select>
          </label>
          <button onClick={() => reinstallApp(simulator.installSampleFamily)}>
            Sample family, empty drive
          </button>
          <button onClick={() => reinstallApp(simulator.eraseAllData)}>
            Fresh install, empty drive
          </button>
          <button onClick={() => reinstallApp(simulator.erasePhone)}>
            Fresh install, keep the drive
          </button>
        </fieldset>
        <PhoneControlsForm simulator={simulator} />
        <fieldset disabled={isInstalling}>
          <legend>Events</legend>
          <button onClick={() => frameRef.current?.contentWindow?.location.reload()}>
            Restart the app
          </button>
          <button onClick={() => void tapNextNotification()}>Tap the next notification</button>
        </fieldset>
      </aside>
    </>
  );
}
