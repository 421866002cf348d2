import {
  ASK_PERIODS,
  DEFAULT_QUESTION,
  describeQuestion,
  getPeriodLabel,
  isPeriodLocked,
  QUESTION_TEMPLATES,
  TEMPLATE_OPTIONS,
  type Question,
} from '@quiltday/core/insights/ask/question';
import { getFactorLabel } from '@quiltday/core/insights/patterns/describeFactor';
import { LOCKED_HISTORY_MESSAGE } from '@quiltday/core/subscription/describeSubscription';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Card, CardLabel } from '../../components/Card';
import { RadioChips, toLockableChoice } from '../../components/Chip';
import { Field } from '../../components/Field';
import { PlusLock } from '../../components/PlusLock';
import { QueryView } from '../../components/QueryView';
import { RatingFieldChips } from '../../components/RatingFieldChips';
import { StackScreen } from '../../components/StackScreen';
import { Caption, Heading, Text } from '../../components/Text';
import { useToday } from '../../contexts/CurrentDayContext';
import { useTier } from '../../contexts/SubscriptionContext';
import { useAnswer, useAskFactors } from '../../hooks/insights';
import type { PageProps } from '../../types/routes';

export function AskPage({ route }: PageProps<'Ask'>): ReactNode {
  const today = useToday();
  const tier = useTier();
  const [question, setQuestion] = useState<Question>({ ...DEFAULT_QUESTION, ...route.params });
  const query = useAnswer(question, today, tier);
  const factors = useAskFactors().data ?? [];
  const { fields } = TEMPLATE_OPTIONS[question.template];

  const templateChoices = QUESTION_TEMPLATES.map((template) => ({
    value: template,
    label: TEMPLATE_OPTIONS[template].label,
  }));
  const periodChoices = ASK_PERIODS.map((period) =>
    toLockableChoice(period, getPeriodLabel(period), isPeriodLocked(period, tier, today)),
  );
  const factorChoices = factors.map((factor) => ({ value: factor, label: getFactorLabel(factor) }));

  return (
    <StackScreen title="Ask your diary">
      <QueryView query={query}>
        {({ question: answeredQuestion, answer }) =>
          answer.kind === 'locked' ? (
            <PlusLock title={describeQuestion(answeredQuestion)} detail={LOCKED_HISTORY_MESSAGE} />
          ) : (
            <Card role="status" aria-label="Answer">
              <CardLabel icon={Search} text={describeQuestion(answeredQuestion)} />
              <Heading preset="headline">{answer.headline}</Heading>
              <Text>{answer.detail}</Text>
            </Card>
          )
        }
      </QueryView>
      <Card>
        <Field label="Question">
          <RadioChips
            label="Question"
            choices={templateChoices}
            value={question.template}
            onChange={(template) => setQuestion({ ...question, template })}
          />
        </Field>
        {fields.includes('symptom') && (
          <Field label="Symptom">
            <RatingFieldChips
              value={question.symptom}
              onChange={(symptom) => setQuestion({ ...question, symptom })}
            />
          </Field>
        )}
        {fields.includes('period') && (
          <Field label="When">
            <RadioChips
              label="When"
              choices={periodChoices}
              value={question.period}
              onChange={(period) => setQuestion({ ...question, period })}
            />
          </Field>
        )}
        {fields.includes('factor') && (
          <Field label="Factor">
            <RadioChips
              label="Factor"
              choices={factorChoices}
              value={question.factor}
              onChange={(factor) => setQuestion({ ...question, factor })}
            />
          </Field>
        )}
      </Card>
      <Caption>Every answer is worked out on this phone from what you logged.</Caption>
    </StackScreen>
  );
}
