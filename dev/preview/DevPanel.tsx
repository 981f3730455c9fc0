import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { formatLocalPhoneNumber } from '../../src/utils/format';
import accounts from '../accounts.json';
import { SETTING_CHOICES, type SettingsStore } from './settings';

const POLL_INTERVAL_MS = 2000;
const MAX_MESSAGE_COUNT = 5;

interface DeliveredMessage {
  recipient: string;
  body: string;
}

interface DevPanelProps {
  settings: SettingsStore;
}

function useDeliveredMessages(): DeliveredMessage[] {
  const [messages, setMessages] = useState<DeliveredMessage[]>([]);

  useEffect(() => {
    const timer = setInterval(async () => {
      if (document.querySelector('.panel')?.checkVisibility()) {
        const response = await fetch('/dev/outbox');
        setMessages(response.ok ? await response.json() : []);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return messages.slice(0, MAX_MESSAGE_COUNT);
}

const DevPanel = ({ settings }: DevPanelProps) => {
  const values: Record<string, string> = useStore(settings);
  const messages = useDeliveredMessages();

  return (
    <aside className="panel">
      <h2>Test logins</h2>
      {Object.entries(accounts.customers).map(([label, phoneNumber]) => (
        <div key={label} className="row">
          {label} customer <code>{formatLocalPhoneNumber(phoneNumber)}</code>
        </div>
      ))}
      <div className="row">
        password <code>{accounts.password}</code>
      </div>

      <h2>Kipdee Office</h2>
      {Object.keys(accounts.staff).map(role => (
        <p key={role}>
          <a href={`/dev/console-sign-in?role=${role}`} target="_blank">
            Open signed in as {role}
          </a>
        </p>
      ))}

      <h2>Device</h2>
      {Object.entries(SETTING_CHOICES).map(([name, choices]) => (
        <label key={name} className="row">
          {name}
          <select
            value={values[name]}
            onChange={event =>
              settings.setState({ [name]: event.target.value })
            }
          >
            {choices.map(choice => (
              <option key={choice}>{choice}</option>
            ))}
          </select>
        </label>
      ))}
      <p>Reloading the page is a cold start, which locks the app.</p>

      <h2>Codes and messages</h2>
      {messages.length === 0 && <p>None sent yet.</p>}
      {messages.map(({ recipient, body }, index) => (
        <p key={index}>
          <code>{recipient}</code> {body}
        </p>
      ))}
    </aside>
  );
};

export default DevPanel;
