import { INSTRUMENTS } from '@quiltday/core/questionnaires/instruments';
import {
  describeBand,
  describeChangeMeaning,
  describeScoreDifference,
  type QuestionnaireResult,
} from '@quiltday/core/questionnaires/result';
import { formatNumber } from '@quiltday/core/text/formatNumber';
import { capitalizeFirst } from '@quiltday/core/text/formatWords';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Divider } from '../../components/Layout';
import { Heading, Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import type { ComparedResult } from '../../hooks/questionnaires';

export function CriteriaCard({ result }: { result: QuestionnaireResult }): ReactNode {
  return (
    <Card>
      <Heading preset="headline">
        {result.meetsCriteria ? 'Meets criteria' : 'Does not meet criteria'}
      </Heading>
      {result.conditions.map(({ description, isMet }) => (
        <IconText
          key={description}
          icon={isMet ? CircleCheck : CircleMinus}
          iconColor={isMet ? 'accent' : 'muted'}
          text={`${isMet ? 'Met' : 'Not met'}: ${description}`}
        />
      ))}
    </Card>
  );
}

export function ScoreCard({ result }: { result: QuestionnaireResult }): ReactNode {
  const { maxScore, subscores } = INSTRUMENTS[result.type];
  return (
    <Card>
      <Text preset="display">
        {formatNumber(result.score)}
        <Text color="muted"> of {maxScore}</Text>
      </Text>
      <Heading preset="headline">{capitalizeFirst(result.band)}</Heading>
      <Text>{describeBand(result)}</Text>
      {subscores.length > 0 && <Divider />}
      {subscores.map((subscore) => {
        const value = result.subscores[subscore.key];
        return (
          value !== undefined && (
            <ValueRow
              key={subscore.key}
              label={subscore.label}
              value={`${formatNumber(value)} of ${subscore.maxScore}`}
            />
          )
        );
      })}
    </Card>
  );
}

export function ChangeCard({ result, previous }: ComparedResult): ReactNode {
  if (!previous) {
    return (
      <Card title="Your first result">
        <Text>Next time, you will see how it has changed.</Text>
      </Card>
    );
  }
  return (
    <Card title={describeScoreDifference(previous, result)}>
      <Text>
        Your previous score was {formatNumber(previous.score)} ({previous.band}).
        {previous.score !== result.score && ` ${describeChangeMeaning(previous, result)}`}
      </Text>
    </Card>
  );
}
