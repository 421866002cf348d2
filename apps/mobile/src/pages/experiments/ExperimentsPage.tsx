import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HistoryLock } from '../../components/PlusLock';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { useToday } from '../../contexts/CurrentDayContext';
import { useCanUse, useTier } from '../../contexts/SubscriptionContext';
import { useExperimentList } from '../../hooks/experiments';
import type { PageProps } from '../../types/routes';
import { ExperimentCard } from './ExperimentCard';

export function ExperimentsPage({ navigation }: PageProps<'Experiments'>): ReactNode {
  const query = useExperimentList(useToday(), useTier());
  const startButton = useCanUse('experiments') ? (
    <Button label="New experiment" onPress={() => navigation.navigate('NewExperiment')} />
  ) : (
    <Button label="See Quiltday Plus" onPress={() => navigation.navigate('Paywall')} />
  );
  return (
    <StackScreen title="Experiments">
      <QueryView query={query}>
        {({ running, past, lockedCount }) => (
          <>
            {running && <ExperimentCard result={running} />}
            {!running &&
              (past.length === 0 ? (
                <EmptyState message="Leave one thing out for two weeks, and compare them with the two weeks before.">
                  {startButton}
                </EmptyState>
              ) : (
                startButton
              ))}
            {past.map((result) => (
              <ExperimentCard key={result.id} result={result} />
            ))}
            {lockedCount > 0 && <HistoryLock itemsName="experiments" />}
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
