import type { ReactNode } from 'react';
import { leaveWithoutPrompt } from '../../components/DiscardGuard';
import { PendingScreen } from '../../components/PendingScreen';
import { useToday } from '../../contexts/CurrentDayContext';
import { useMedicationDetail, useUpdateMedication } from '../../hooks/medications';
import type { PageProps } from '../../types/routes';
import { MedicationForm } from './MedicationForm';

export function EditMedicationPage({ navigation, route }: PageProps<'EditMedication'>): ReactNode {
  const { id, courseId } = route.params;
  const today = useToday();
  const query = useMedicationDetail(id, { start: today, end: today });
  const update = useUpdateMedication(({ kind }) => kind === 'saved' && leaveWithoutPrompt(navigation));

  if (!query.data)
    return (
      <PendingScreen
        title="Edit medication"
        query={query}
        missingMessage="This medication has been deleted."
      />
    );
  return (
    <MedicationForm
      medication={query.data.medication}
      plannedCourse={query.data.medication.courses.find((course) => course.id === courseId)}
      isSaving={update.isPending}
      saveError={update.result?.kind === 'startDatePassed' ? update.result.message : undefined}
      onSubmit={(input) => update.run(id, input)}
    />
  );
}
