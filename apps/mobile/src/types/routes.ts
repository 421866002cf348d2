import type { Day } from '@quiltday/core/calendar/day';
import type { EntryKey } from '@quiltday/core/calendar/diaryTime';
import type { Question } from '@quiltday/core/insights/ask/question';
import type { ExperimentPlan } from '@quiltday/core/insights/experiments/experiment';
import type { QuestionnaireType } from '@quiltday/core/questionnaires/instrument';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Today: undefined;
  Trends: undefined;
  Patterns: undefined;
  Medications: undefined;
  More: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EntryDetail: EntryKey;
  CatchUp: undefined;
  History: undefined;
  Day: { date: Day };
  Questionnaires: undefined;
  Instrument: { type: QuestionnaireType };
  QuestionnaireForm: { type: QuestionnaireType };
  QuestionnaireResult: { id: string };
  GetHelp: undefined;
  AddMedication: undefined;
  EditMedication: { id: string; courseId?: string };
  Medication: { id: string };
  Goals: undefined;
  Measurements: undefined;
  MeasurementType: { id: string };
  Advice: undefined;
  Ask: Partial<Question>;
  Flares: undefined;
  Flare: { date: Day };
  Experiments: undefined;
  NewExperiment: ExperimentPlan | undefined;
  Appointment: undefined;
  Visit: { id: string };
  Brief: { id: string };
  Paywall: undefined;
  Settings: undefined;
  Reminders: undefined;
  Location: undefined;
  HealthData: undefined;
  Surfaces: undefined;
  Privacy: undefined;
  Data: undefined;
  Restore: undefined;
  Import: undefined;
  Erase: undefined;
};

export type PageProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends StackParams {}
  }
}
