import { formatDay } from '@quiltday/core/text/formatDate';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { PendingScreen } from '../../components/PendingScreen';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useDeleteVisit, useVisit } from '../../hooks/appointment';
import type { PageProps } from '../../types/routes';
import { TextListCard } from './TextListCard';

export function VisitPage({ navigation, route }: PageProps<'Visit'>): ReactNode {
  const query = useVisit(route.params.id);
  const remove = useDeleteVisit(() => navigation.goBack());
  if (!query.data)
    return <PendingScreen title="Visit" query={query} missingMessage="This visit has been deleted." />;
  const { id, date, questions, changes } = query.data;
  return (
    <StackScreen title="Visit" subtitle={formatDay(date, 'dayMonthYear')}>
      <Card title="What changed">
        <Text selectable>{changes === '' ? 'Nothing was noted.' : changes}</Text>
      </Card>
      <TextListCard title="Questions" items={questions} />
      <ConfirmButton
        label="Delete this visit"
        question="Delete this visit?"
        consequence="Its questions and notes will be removed for good."
        onConfirm={() => remove.run(id)}
      />
    </StackScreen>
  );
}
