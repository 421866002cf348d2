import { formatCount, formatNumber } from '@quiltday/core/text/formatNumber';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Card, ListCard } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { LinkRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { Caption, Text } from '../../components/Text';
import { useCreateGoal, useDeleteGoal, useGoals } from '../../hooks/goals';

export function GoalsPage(): ReactNode {
  const query = useGoals();
  const createGoal = useCreateGoal();
  const deleteGoal = useDeleteGoal();
  return (
    <StackScreen title="Goals">
      <QueryView query={query}>
        {({ goals, options }) => (
          <>
            {goals.length === 0 && (
              <EmptyState message="A small goal can help a habit stick. Choose one if you would like." />
            )}
            {goals.map(({ id, title, streak, bestStreak }) => (
              <Card key={id} role="group" aria-label={title} title={title}>
                <Row spread wrap style={{ alignItems: 'flex-end' }}>
                  <Column gap="none" accessible style={{ flexShrink: 1 }}>
                    <Text preset="display">
                      {formatNumber(streak)}
                      <Text color="muted"> {streak === 1 ? 'day' : 'days'} in a row</Text>
                    </Text>
                    <Caption>Your best is {formatCount(bestStreak, 'day')}</Caption>
                  </Column>
                  <ConfirmButton
                    question="Remove this goal?"
                    consequence="Your streak comes back if you add the goal again."
                    confirmLabel="Remove"
                    label="Remove"
                    accessibleName={`Remove goal: ${title}`}
                    onConfirm={() => deleteGoal.run(id)}
                  />
                </Row>
              </Card>
            ))}
            {options.length > 0 && (
              <ListCard title="Add a goal">
                {options.map(({ title, ...target }) => (
                  <LinkRow
                    key={target.medicationId ?? target.kind}
                    title={title}
                    trailingIcon={Plus}
                    onPress={() => createGoal.run(target)}
                  />
                ))}
              </ListCard>
            )}
            <Notice text="A day marked too unwell never breaks a streak, and days you catch up on count." />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
