import { zodResolver } from '@hookform/resolvers/zod';
import type { Day } from '@quiltday/core/calendar/day';
import type { Measurement, MeasurementType } from '@quiltday/core/measurements/measurement';
import { createReadingFormSchema } from '@quiltday/core/measurements/measurementForms';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useToday } from '../contexts/CurrentDayContext';
import { useDeleteMeasurement, useInsertMeasurements, useSaveReading } from '../hooks/measurements';
import { Button } from './Button';
import { FormDateTimeField } from './DateTimeField';
import { Sheet } from './Sheet';
import { FormTextField } from './TextField';
import { showUndoToast } from './toasts';

export interface ReadingTarget {
  type: MeasurementType;
  date: Day;
  /** The measurement to correct. Undefined adds one. */
  measurement?: Measurement;
}

export function ReadingSheet({
  type,
  date,
  measurement,
  onClose,
}: ReadingTarget & { onClose: () => void }): ReactNode {
  const today = useToday();
  const save = useSaveReading(onClose);
  const reinsert = useInsertMeasurements();
  const remove = useDeleteMeasurement(() => {
    onClose();
    if (measurement) showUndoToast('Value deleted.', () => reinsert.run([measurement]));
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createReadingFormSchema(type)),
    defaultValues: {
      date,
      value: String(measurement?.value ?? ''),
      value2: String(measurement?.value2 ?? ''),
    },
  });
  const submitForm = handleSubmit((reading) => save.run(type.id, reading, measurement?.id));
  const unitSuffix = type.unit === '' ? '' : ` (${type.unit})`;

  return (
    <Sheet
      title={type.name}
      hasInput={formState.isDirty}
      hasFailed={save.hasFailed || remove.hasFailed}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="value"
        inputMode="decimal"
        label={`${type.hasSecondValue ? 'Upper number' : 'Value'}${unitSuffix}`}
      />
      {type.hasSecondValue && (
        <FormTextField
          control={control}
          name="value2"
          inputMode="decimal"
          label={`Lower number${unitSuffix}`}
        />
      )}
      <FormDateTimeField control={control} name="date" mode="date" label="Day" maxDate={today} />
      <Button label="Save" isBusy={save.isPending} onPress={() => void submitForm()} />
      {measurement && (
        <Button variant="dangerText" label="Delete this value" onPress={() => remove.run(measurement.id)} />
      )}
    </Sheet>
  );
}
