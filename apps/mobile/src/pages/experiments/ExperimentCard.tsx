import { MAX_RATING } from '@quiltday/core/diary/ratings';
import { describeExperiment } from '@quiltday/core/insights/experiments/describeExperiment';
import { EXPERIMENT_DAY_COUNT } from '@quiltday/core/insights/experiments/experiment';
import type { ExperimentResult } from '@quiltday/core/insights/experiments/experimentResult';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { Card, CardLabel } from '../../components/Card';
import { ComparisonBar } from '../../components/ComparisonBar';
import { ConfirmButton } from '../../components/ConfirmButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Caption, Heading, Text } from '../../components/Text';
import { useToday } from '../../contexts/CurrentDayContext';
import { useAbandonExperiment, useDeleteExperiment } from '../../hooks/experiments';

export function ExperimentCard({ result }: { result: ExperimentResult }): ReactNode {
  const abandon = useAbandonExperiment();
  const remove = useDeleteExperiment();
  const { title, progress, baseline, test, taggedDays, verdict } = describeExperiment(result, useToday());
  const isRunning = result.status === 'running';
  return (
    <Card role="article" endsWithTextButton>
      <CardLabel icon={FlaskConical} text={progress} />
      <Heading preset="headline">{title}</Heading>
      {isRunning && (
        <ProgressBar
          label="Days of the experiment"
          value={result.elapsedDayCount}
          max={EXPERIMENT_DAY_COUNT}
        />
      )}
      {isRunning && (
        <Text>Keep logging as usual. If a day includes “{result.tag}”, tag it and carry on.</Text>
      )}
      {verdict && <Heading level={3}>{verdict.label}</Heading>}
      {verdict && <Text>{verdict.explanation}</Text>}
      <ComparisonBar {...baseline} scaleMax={MAX_RATING} />
      <ComparisonBar {...test} scaleMax={MAX_RATING} isEmphasized />
      {taggedDays !== null && <Caption>{taggedDays}</Caption>}
      {isRunning ? (
        <ConfirmButton
          label="Stop early"
          question="Stop this experiment?"
          consequence="It will stay in your list, with no verdict."
          confirmLabel="Stop"
          onConfirm={abandon.run}
        />
      ) : (
        <ConfirmButton
          label="Delete"
          accessibleName={`Delete: ${title}`}
          question="Delete this experiment?"
          consequence="The days you logged are kept."
          onConfirm={() => remove.run(result.id)}
        />
      )}
    </Card>
  );
}
