import { describeAdherence } from '@quiltday/core/medications/describeMedication';
import { dropMissing } from '@quiltday/core/statistics/descriptive';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { ActionRow } from '../../components/ListRow';
import { PagedListCard } from '../../components/PagedListCard';
import { useCancelCourse, type MedicationDetail } from '../../hooks/medications';

export function CoursesCard({
  courses,
  periodText,
}: Pick<MedicationDetail, 'courses'> & { periodText: string }): ReactNode {
  const navigation = useNavigation();
  const cancel = useCancelCourse();
  return (
    <PagedListCard
      title="Dose and schedule over time"
      items={courses}
      renderItem={({ id, medicationId, datesText, description, adherence, stopReason, canCancel }) => (
        <ActionRow
          key={id}
          title={datesText}
          detail={dropMissing([
            description,
            adherence && courses.length > 1 ? `${describeAdherence(adherence)}, in the ${periodText}` : null,
            stopReason ? `Stopped: ${stopReason}` : null,
          ]).join('\n')}
        >
          {canCancel && (
            <Button
              variant="text"
              label="Edit"
              accessibleName={`Edit the change: ${datesText}`}
              onPress={() => navigation.navigate('EditMedication', { id: medicationId, courseId: id })}
            />
          )}
          {canCancel && (
            <ConfirmButton
              label="Remove"
              accessibleName={`Remove the change: ${datesText}`}
              question="Remove this planned change?"
              consequence="The dose and schedule before it will carry on."
              confirmLabel="Remove"
              onConfirm={() => cancel.run(medicationId, id)}
            />
          )}
        </ActionRow>
      )}
    />
  );
}
