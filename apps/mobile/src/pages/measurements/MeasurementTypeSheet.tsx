import { zodResolver } from '@hookform/resolvers/zod';
import type { MeasurementTypeDefinition } from '@quiltday/core/measurements/measurement';
import { createMeasurementTypeFormSchema } from '@quiltday/core/measurements/measurementForms';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { RadioChips } from '../../components/Chip';
import { Field } from '../../components/Field';
import { SwitchRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { FormTextField } from '../../components/TextField';
import { useMeasurementTypes, useSaveMeasurementType } from '../../hooks/measurements';

interface MeasurementTypeSheetProps {
  definition: MeasurementTypeDefinition;
  /** The type to edit. Undefined creates one. */
  id?: string;
  onClose: () => void;
}

const AGGREGATION_LABEL = 'With several values in a day';
const AGGREGATION_CHOICES = [
  { value: 'last', label: 'Use the last' },
  { value: 'sum', label: 'Add them up' },
];

export function MeasurementTypeSheet({ definition, id, onClose }: MeasurementTypeSheetProps): ReactNode {
  const otherTypes = useMeasurementTypes().data?.filter((type) => type.id !== id) ?? [];
  const save = useSaveMeasurementType(onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createMeasurementTypeFormSchema(otherTypes.map((type) => type.name))),
    defaultValues: definition,
  });
  const submitForm = handleSubmit((values) => save.run(values, id));
  const isNew = id === undefined;

  return (
    <Sheet
      title={isNew ? 'New measurement' : 'Edit measurement'}
      hasInput={formState.isDirty}
      hasFailed={save.hasFailed}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Name" />
      <FormTextField
        control={control}
        name="unit"
        label="Unit"
        autoCapitalize="none"
        hint={isNew ? undefined : 'Changing the unit does not convert your values.'}
      />
      {isNew && (
        <Controller
          control={control}
          name="hasSecondValue"
          render={({ field }) => (
            <SwitchRow
              title="Two numbers"
              detail="Like blood pressure"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Field label={AGGREGATION_LABEL}>
        <Controller
          control={control}
          name="dailyAggregation"
          render={({ field }) => (
            <RadioChips
              label={AGGREGATION_LABEL}
              choices={AGGREGATION_CHOICES}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <Button label="Save" isBusy={save.isPending} onPress={() => void submitForm()} />
    </Sheet>
  );
}
