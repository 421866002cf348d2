import type { ReactNode } from 'react';
import { leaveWithoutPrompt } from '../../components/DiscardGuard';
import { useAddMedication } from '../../hooks/medications';
import { useRequestNotificationPermission } from '../../hooks/reminders';
import type { PageProps } from '../../types/routes';
import { MedicationForm } from './MedicationForm';

export function AddMedicationPage({ navigation }: PageProps<'AddMedication'>): ReactNode {
  const add = useAddMedication(() => leaveWithoutPrompt(navigation));
  const requestPermission = useRequestNotificationPermission();
  return (
    <MedicationForm
      medication={null}
      isSaving={add.isPending}
      onSubmit={(input) => {
        add.run(input);
        if (input.remind && input.course.schedule.type !== 'asNeeded') requestPermission.run();
      }}
    />
  );
}
