import type { HealthNotice } from '@quiltday/core/signals/healthConnection';
import type { ReactNode } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import {
  useConnectHealthStore,
  useDisconnectHealthStore,
  useOpenHealthSettings,
  useSignalPanel,
} from '../../hooks/signals';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { QueryView } from '../QueryView';
import { Caption } from '../Text';

export function HealthNoticeView({ notice: { message, action } }: { notice: HealthNotice }): ReactNode {
  const actions = { connect: useConnectHealthStore(), openSettings: useOpenHealthSettings() };
  return (
    <>
      <Caption>{message}</Caption>
      {action && (
        <Button
          variant="soft"
          label={action.label}
          isBusy={actions[action.kind].isPending}
          onPress={actions[action.kind].run}
        />
      )}
    </>
  );
}

export function HealthConnectionCard(): ReactNode {
  const { displayName } = useRuntime().healthStore;
  const query = useSignalPanel();
  const disconnect = useDisconnectHealthStore();
  return (
    <QueryView query={query}>
      {({ connection, notice }) => (
        <Card title={displayName}>
          {notice ? (
            <HealthNoticeView notice={notice} />
          ) : (
            connection === 'connected' && (
              <Notice tone="good" text="Connected. Your body signals are on Trends." />
            )
          )}
          {(connection === 'connected' || connection === 'denied') && (
            <Button variant="text" alignStart label="Stop reading health data" onPress={disconnect.run} />
          )}
        </Card>
      )}
    </QueryView>
  );
}
