import { zodResolver } from '@hookform/resolvers/zod';
import {
  createDoseLogFormSchema,
  getDoseLogFormValues,
  getNewDoseLogFormValues,
  type DoseLogFormValues,
} from '@quiltday/core/medications/doseLogForm';
import type { DoseRow } from '@quiltday/core/medications/doseRows';
import { DOSE_STATUSES } from '@quiltday/core/medications/medication';
import type { MedicationOverview } from '@quiltday/core/medications/medicationOverview';
import { formatTime } from '@quiltday/core/text/formatDate';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useRuntime } from '../contexts/RuntimeContext';
import { useAddDoseLog, useCorrectDose, useDeleteDoseLog, useUndoDoseChange } from '../hooks/medications';
import { Button } from './Button';
import { toTextChoices } from './Chip';
import { FormDateTimeField } from './DateTimeField';
import { SegmentedControl } from './SegmentedControl';
import { Sheet, type SheetProps } from './Sheet';
import { FormTextField } from './TextField';
import { showUndoToast } from './toasts';

interface DoseFormSheetProps extends SheetProps {
  initialValues: DoseLogFormValues;
  canSkip: boolean;
  onSubmit: (values: DoseLogFormValues) => void;
}

function DoseFormSheet({
  initialValues,
  canSkip,
  onSubmit,
  children,
  ...sheetProps
}: DoseFormSheetProps): ReactNode {
  const { clock } = useRuntime();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createDoseLogFormSchema(clock.getTime())),
    defaultValues: initialValues,
  });
  const submitForm = handleSubmit((values) => onSubmit(values));
  return (
    <Sheet {...sheetProps} hasInput={formState.isDirty}>
      {canSkip && (
        <Controller
          control={control}
          name="status"
          render={({ field }) => (
            <SegmentedControl
              label="Status"
              choices={toTextChoices(DOSE_STATUSES)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormDateTimeField control={control} name="date" mode="date" label="Day" />
      <FormDateTimeField control={control} name="time" mode="time" label="Time" />
      <FormTextField control={control} name="dose" label="Dose" autoCapitalize="none" />
      <Button label="Save" onPress={() => void submitForm()} />
      {children}
    </Sheet>
  );
}

export function AddDoseSheet({
  medication,
  onClose,
}: {
  medication: MedicationOverview;
  onClose: () => void;
}): ReactNode {
  const { clock } = useRuntime();
  const add = useAddDoseLog(onClose);
  return (
    <DoseFormSheet
      title={medication.name}
      initialValues={getNewDoseLogFormValues(medication.course.dose, clock.getTime())}
      canSkip={false}
      hasFailed={add.hasFailed}
      onSubmit={(values) => add.run(medication.id, values)}
      onClose={onClose}
    />
  );
}

export function CorrectDoseSheet({ row, onClose }: { row: DoseRow; onClose: () => void }): ReactNode {
  const { clock } = useRuntime();
  const correct = useCorrectDose(onClose);
  const undo = useUndoDoseChange();
  const remove = useDeleteDoseLog((change) => {
    onClose();
    showUndoToast('Record deleted.', () => undo.run(change));
  });
  const { log, medicationName, time } = row;
  const isScheduled = row.kind === 'scheduled';
  return (
    <DoseFormSheet
      title={isScheduled ? `${medicationName}, ${formatTime(time)} dose` : medicationName}
      initialValues={getDoseLogFormValues(row, clock.getTime())}
      canSkip={isScheduled}
      hasFailed={correct.hasFailed || remove.hasFailed}
      onSubmit={(values) => correct.run(row, values)}
      onClose={onClose}
    >
      {log && <Button variant="dangerText" label="Delete this record" onPress={() => remove.run(log.id)} />}
    </DoseFormSheet>
  );
}
