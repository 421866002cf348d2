import { EXPERIMENT_DAY_COUNT, type ExperimentPlan } from '@quiltday/core/insights/experiments/experiment';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RadioChips, toTextChoices } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { RatingFieldChips } from '../../components/RatingFieldChips';
import { StackScreen } from '../../components/StackScreen';
import { Caption } from '../../components/Text';
import { useToday } from '../../contexts/CurrentDayContext';
import { useBaselineWarnings, useStartExperiment, useTestableTags } from '../../hooks/experiments';
import type { PageProps } from '../../types/routes';

function StartCard({ plan, onStarted }: { plan: ExperimentPlan; onStarted: () => void }): ReactNode {
  const query = useBaselineWarnings(plan, useToday());
  const start = useStartExperiment(({ kind }) => kind === 'started' && onStarted());
  return (
    <QueryView query={query}>
      {(warnings) => (
        <Card title="Before you start">
          {warnings.length === 0 && (
            <Notice tone="good" text={`Your last ${EXPERIMENT_DAY_COUNT} days make a fair comparison.`} />
          )}
          {warnings.map(({ kind, message }) => (
            <Notice key={kind} tone="caution" text={message} />
          ))}
          {start.result && start.result.kind !== 'started' && (
            <Notice tone="danger" text={start.result.message} />
          )}
          <Button
            label={warnings.length === 0 ? 'Start today' : 'Start today anyway'}
            isBusy={start.isPending}
            onPress={() => start.run(plan)}
          />
        </Card>
      )}
    </QueryView>
  );
}

export function NewExperimentPage({ navigation, route }: PageProps<'NewExperiment'>): ReactNode {
  const tagsQuery = useTestableTags();
  const [tag, setTag] = useState(route.params?.tag);
  const [metric, setMetric] = useState(route.params?.metric ?? 'pain');
  return (
    <StackScreen title="New experiment">
      <Card title={`What will you leave out for ${EXPERIMENT_DAY_COUNT} days?`}>
        <QueryView query={tagsQuery}>
          {(tags) => (
            <RadioChips label="Factor" choices={toTextChoices(tags)} value={tag} onChange={setTag} />
          )}
        </QueryView>
        <Caption>
          Tags that you add under Add detail appear here too. Never leave out a medication without asking your
          prescriber.
        </Caption>
      </Card>
      <Card title="What will you watch?">
        <RatingFieldChips value={metric} onChange={setMetric} />
      </Card>
      {tag !== undefined && (
        <StartCard plan={{ tag, metric }} onStarted={() => navigation.popTo('Experiments')} />
      )}
    </StackScreen>
  );
}
