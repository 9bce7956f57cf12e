import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { formatNewYorkTime } from '../../client/newYorkTime';
import { writeOpenedPush } from '../openedPush';
import { PanelSection } from './PanelSection';
import { messagesQuery } from './queries';
import { SegmentedControl } from './SegmentedControl';

const MAX_MESSAGE_COUNT = 100;
const CHANNELS_BY_TAB = {
  Pushes: 'push',
  'Phone codes': 'sms',
  Mail: 'mail',
} as const;
type Tab = keyof typeof CHANNELS_BY_TAB;

export function MessagesSection(): ReactElement {
  const [tab, setTab] = useState<Tab>('Pushes');
  const { data = [], error } = useQuery(messagesQuery);
  const messages = data
    .filter(({ channel }) => channel === CHANNELS_BY_TAB[tab])
    .slice(-MAX_MESSAGE_COUNT)
    .reverse();

  return (
    <PanelSection title="Sent messages" error={error}>
      <SegmentedControl
        label="Channel"
        options={Object.keys(CHANNELS_BY_TAB) as Tab[]}
        value={tab}
        onChange={setTab}
      />
      <ul key={tab} className="messages">
        {messages.length === 0 && <li className="empty">Nothing sent yet.</li>}
        {messages.map(message => (
          <li key={message.id}>
            <div className="row">
              <strong>{message.title}</strong>
              <small>{formatNewYorkTime(message.sentAt, 'EEE HH:mm')}</small>
            </div>
            <p>{message.text}</p>
            <div className="row">
              <small>
                To{' '}
                {[message.userName, message.recipient]
                  .filter(Boolean)
                  .join(', ')}
              </small>
              {message.deviceTokens.length > 0 && (
                <button type="button" onClick={() => writeOpenedPush(message)}>
                  Tap push
                </button>
              )}
            </div>
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
