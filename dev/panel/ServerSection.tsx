import type { ReactNode } from 'react';
import { briefFault, networkLog, serverFault } from '../services/devApiClient';
import { BRIEF_FAULTS, SERVER_FAULTS } from '../services/devApiHeaders';
import { PanelButton, Section, StateSelect, useDevState } from './controls';

export function ServerSection(): ReactNode {
  const logEntries = useDevState(networkLog);
  return (
    <Section title="Server">
      <StateSelect label="Server fault" state={serverFault} options={SERVER_FAULTS} />
      <StateSelect label="Brief fault" state={briefFault} options={BRIEF_FAULTS} />
      <ul aria-label="Network log">
        {logEntries.map(({ id, method, path, eventBody, status }) => (
          <li key={id}>
            {method} {path} {eventBody} → {status}
          </li>
        ))}
      </ul>
      <PanelButton label="Clear the network log" onClick={() => networkLog.set([])} />
    </Section>
  );
}
