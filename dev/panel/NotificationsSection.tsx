import type { ReactNode } from 'react';
import { devNotifier, notifierState, setNotifierSettings } from '../services/devNotifier';
import { PanelButton, Section, Select, useDevState } from './controls';

export function NotificationsSection(): ReactNode {
  const { permission, promptAnswer, exactAlarmsAllowed, lastOpenedSettings, pending, delivered } =
    useDevState(notifierState);
  return (
    <Section title="Notifications">
      <Select
        label="Permission"
        options={['undetermined', 'granted', 'denied']}
        value={permission}
        onChange={(value) => setNotifierSettings({ permission: value })}
      />
      <Select
        label="Answer to the prompt"
        options={['granted', 'denied']}
        value={promptAnswer}
        onChange={(value) => setNotifierSettings({ promptAnswer: value })}
      />
      <Select
        label="Exact alarms allowed"
        options={[true, false]}
        value={exactAlarmsAllowed}
        onChange={(value) => setNotifierSettings({ exactAlarmsAllowed: value })}
      />
      <p>
        {pending.length} scheduled, {delivered.length} delivered.
        {lastOpenedSettings && ` The app opened the system settings for ${lastOpenedSettings}.`}
      </p>
      <ul aria-label="Delivered notifications">
        {delivered.map((delivery) => (
          <li key={delivery.request.id}>
            <p>
              <b>{delivery.request.title}</b> {delivery.request.body}
            </p>
            <PanelButton label="Open" onClick={() => devNotifier.pressBody(delivery)} />{' '}
            {delivery.request.category === 'dose' && (
              <>
                <PanelButton label="Taken" onClick={() => devNotifier.pressButton(delivery, 'taken')} />{' '}
                <PanelButton label="Skip" onClick={() => devNotifier.pressButton(delivery, 'skip')} />
              </>
            )}
          </li>
        ))}
      </ul>
    </Section>
  );
}
