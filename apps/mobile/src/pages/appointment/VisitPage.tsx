import { MAX_CHANGES_LENGTH, type Visit } from '@quiltday/core/report/visit';
import { formatDay } from '@quiltday/core/text/formatDate';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { PendingScreen } from '../../components/PendingScreen';
import { StackScreen } from '../../components/StackScreen';
import { TextField } from '../../components/TextField';
import { useDeleteVisit, useUpdateVisitChanges, useVisit } from '../../hooks/appointment';
import { useAutosave } from '../../hooks/useAutosave';
import type { PageProps } from '../../types/routes';
import { TextListCard } from './TextListCard';

function ChangesField({ id, changes }: Pick<Visit, 'id' | 'changes'>): ReactNode {
  const update = useUpdateVisitChanges();
  const [text, setText] = useAutosave(changes, (editedText) => update.run(id, editedText));
  return (
    <TextField
      multiline
      label="What changed"
      hint="Saves as you go"
      maxLength={MAX_CHANGES_LENGTH}
      value={text}
      onChangeText={setText}
    />
  );
}

export function VisitPage({ navigation, route }: PageProps<'Visit'>): ReactNode {
  const query = useVisit(route.params.id);
  const remove = useDeleteVisit(() => navigation.goBack());
  if (!query.data)
    return <PendingScreen title="Visit" query={query} missingMessage="This visit has been deleted." />;
  const { id, date, questions, changes } = query.data;
  return (
    <StackScreen title="Visit" subtitle={formatDay(date, 'dayMonthYear')}>
      <Card>
        <ChangesField id={id} changes={changes} />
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
