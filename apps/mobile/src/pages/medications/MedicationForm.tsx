import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from '@quiltday/core/calendar/day';
import { toWallClock } from '@quiltday/core/calendar/wallClock';
import type { Course, MedicationWithCourses } from '@quiltday/core/medications/medication';
import {
  createMedicationFormSchema,
  getMedicationFormValues,
  type MedicationInput,
} from '@quiltday/core/medications/medicationForm';
import { formatDay } from '@quiltday/core/text/formatDate';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTimeField, FormDateTimeField } from '../../components/DateTimeField';
import { DiscardGuard } from '../../components/DiscardGuard';
import { SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { useRuntime } from '../../contexts/RuntimeContext';
import { ScheduleFields, type MedicationFieldsProps } from './ScheduleFields';

interface MedicationFormProps {
  /** Null when adding. */
  medication: MedicationWithCourses | null;
  /** The planned course to edit, in place of the current one. Its start date is fixed. */
  plannedCourse?: Course;
  isSaving: boolean;
  saveError?: string;
  onSubmit: (input: MedicationInput) => void;
}

const SUGGESTED_COURSE_DAY_COUNT = 7;

function EndDateField({ control }: MedicationFieldsProps): ReactNode {
  const startDate = useWatch({ control, name: 'startDate' });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'endDate' });
  return (
    <>
      <SwitchRow
        title="It has a last day"
        value={value !== null}
        onChange={(hasEnd) => onChange(hasEnd ? addDays(startDate, SUGGESTED_COURSE_DAY_COUNT - 1) : null)}
      />
      {value !== null && (
        <DateTimeField
          mode="date"
          label="Last day"
          hint="No doses are due after this day, unless a later change is planned."
          value={value}
          minDate={startDate}
          error={fieldState.error?.message}
          onChange={onChange}
        />
      )}
    </>
  );
}

export function MedicationForm({
  medication,
  plannedCourse,
  isSaving,
  saveError,
  onSubmit,
}: MedicationFormProps): ReactNode {
  const currentDate = toWallClock(useRuntime().clock.getTime()).date;
  const editedMedication =
    medication && plannedCourse ? { ...medication, courses: [plannedCourse] } : medication;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createMedicationFormSchema(medication ? currentDate : null)),
    defaultValues: getMedicationFormValues(editedMedication, currentDate),
  });
  const submitForm = handleSubmit((input) => onSubmit(input));
  const startDate = useWatch({ control, name: 'startDate' });
  const laterCourse = medication?.courses.slice(1).find((course) => course.startDate > startDate);
  const footerError =
    Object.keys(formState.errors).length > 0 ? 'Not saved yet. See the message above.' : saveError;

  return (
    <StackScreen
      title={medication ? 'Edit medication' : 'Add a medication'}
      footer={
        <>
          {footerError !== undefined && <Notice tone="danger" text={footerError} />}
          <Button label="Save" isBusy={isSaving} onPress={() => void submitForm()} />
        </>
      }
    >
      <DiscardGuard hasChanges={formState.isDirty} />
      <Card>
        <FormTextField control={control} name="name" label="Name" autoCorrect={false} />
        <FormTextField
          control={control}
          name="dose"
          label="Dose"
          hint="As on the label, such as 75 mg"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <ScheduleFields control={control} />
      <Card>
        {plannedCourse && <Text>This applies from {formatDay(startDate, 'dayMonth')}.</Text>}
        {medication && !plannedCourse && (
          <FormDateTimeField
            control={control}
            name="startDate"
            mode="date"
            label="This dose and schedule apply from"
            hint="Earlier days stay as they were. For a taper, save one change for each step."
            minDate={currentDate}
          />
        )}
        {!medication && (
          <FormDateTimeField control={control} name="startDate" mode="date" label="First day" />
        )}
        <EndDateField control={control} />
        {laterCourse && (
          <Notice
            tone="caution"
            text={`The change planned from ${formatDay(laterCourse.startDate, 'dayMonth')} still applies, with its own dose and times. You can edit or remove it on the medication’s page.`}
          />
        )}
      </Card>
    </StackScreen>
  );
}
