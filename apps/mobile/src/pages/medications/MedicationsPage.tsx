import type { MedicationOverview } from '@quiltday/core/medications/medicationOverview';
import { dropMissing } from '@quiltday/core/statistics/descriptive';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { TabScreen } from '../../components/TabScreen';
import { useMedicationList } from '../../hooks/medications';
import { useReminderProblem, useResolveReminderProblem } from '../../hooks/reminders';

function ReminderProblemCard(): ReactNode {
  const problem = useReminderProblem().data;
  const resolve = useResolveReminderProblem();
  if (!problem) return null;
  return (
    <Card>
      <Notice tone="caution" text={problem.message} />
      <Button variant="soft" label={problem.actionLabel} onPress={() => resolve.run(problem)} />
    </Card>
  );
}

function MedicationGroup({
  title,
  medications,
}: {
  title: string;
  medications: readonly MedicationOverview[];
}): ReactNode {
  const navigation = useNavigation();
  if (medications.length === 0) return null;
  return (
    <ListCard title={title}>
      {medications.map(({ id, name, course, status, scheduleText, statusText }) => (
        <LinkRow
          key={id}
          title={`${name} ${course.dose}`.trim()}
          detail={dropMissing([status === 'stopped' ? null : scheduleText, statusText]).join('\n')}
          onPress={() => navigation.navigate('Medication', { id })}
        />
      ))}
    </ListCard>
  );
}

export function MedicationsPage(): ReactNode {
  const navigation = useNavigation();
  const query = useMedicationList();
  const addButton = (
    <Button label="Add a medication" icon={Plus} onPress={() => navigation.navigate('AddMedication')} />
  );
  return (
    <TabScreen title="Medications">
      <ReminderProblemCard />
      <QueryView query={query}>
        {({ active, stopped }) =>
          active.length + stopped.length === 0 ? (
            <EmptyState message="No medications yet. Add one, and Quiltday will remember whether you took it.">
              {addButton}
            </EmptyState>
          ) : (
            <>
              <MedicationGroup title="Active" medications={active} />
              {addButton}
              <MedicationGroup title="Stopped" medications={stopped} />
            </>
          )
        }
      </QueryView>
    </TabScreen>
  );
}
