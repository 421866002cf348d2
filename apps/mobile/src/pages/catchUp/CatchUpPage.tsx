import type { Day } from '@quiltday/core/calendar/day';
import { CATCH_UP_DAY_COUNT, mergeCatchUpAnswers, type CatchUpAnswer } from '@quiltday/core/diary/catchUp';
import { formatCount } from '@quiltday/core/text/formatNumber';
import { useCallback, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DiscardGuard, leaveWithoutPrompt } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { Caption } from '../../components/Text';
import { showToast } from '../../components/toasts';
import { useToday } from '../../contexts/CurrentDayContext';
import { useCatchUp, useSaveCatchUp } from '../../hooks/diary';
import { useHaptics } from '../../hooks/useHaptics';
import type { PageProps } from '../../types/routes';
import { CatchUpDayCard } from './CatchUpDayCard';

export function CatchUpPage({ navigation }: PageProps<'CatchUp'>): ReactNode {
  const query = useCatchUp(useToday());
  const playHaptic = useHaptics();
  const [answers, setAnswers] = useState<Record<Day, CatchUpAnswer>>({});
  const answerCount = Object.keys(answers).length;

  const save = useSaveCatchUp(() => {
    showToast(`${formatCount(answerCount, 'day')} saved.`);
    leaveWithoutPrompt(navigation);
  });

  const setAnswer = useCallback(
    (date: Day, answer: CatchUpAnswer | undefined) => {
      playHaptic();
      setAnswers(({ [date]: previousAnswer, ...otherAnswers }) =>
        answer ? { ...otherAnswers, [date]: mergeCatchUpAnswers(previousAnswer, answer) } : otherAnswers,
      );
    },
    [playHaptic],
  );

  return (
    <StackScreen
      title="Catch up"
      footer={
        answerCount > 0 && (
          <Button
            label={`Save ${formatCount(answerCount, 'day')}`}
            isBusy={save.isPending}
            onPress={() => save.run(answers)}
          />
        )
      }
    >
      <DiscardGuard hasChanges={answerCount > 0} />
      <QueryView query={query}>
        {({ unloggedDays }) =>
          unloggedDays.length === 0 ? (
            <EmptyState message={`There is nothing to fill in from the last ${CATCH_UP_DAY_COUNT} days.`}>
              <Button variant="soft" label="Done" onPress={() => navigation.goBack()} />
            </EmptyState>
          ) : (
            <>
              <Caption>Fill in what you remember, and leave the rest.</Caption>
              {unloggedDays.map((date) => (
                <CatchUpDayCard key={date} date={date} answer={answers[date]} onChange={setAnswer} />
              ))}
            </>
          )
        }
      </QueryView>
    </StackScreen>
  );
}
