import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSettings } from '../contexts/SettingsContext';
import { AppointmentPage } from '../pages/appointment/AppointmentPage';
import { BriefPage } from '../pages/appointment/BriefPage';
import { VisitPage } from '../pages/appointment/VisitPage';
import { AskPage } from '../pages/ask/AskPage';
import { CatchUpPage } from '../pages/catchUp/CatchUpPage';
import { DataPage } from '../pages/data/DataPage';
import { ErasePage } from '../pages/data/ErasePage';
import { ImportPage } from '../pages/data/ImportPage';
import { RestorePage } from '../pages/data/RestorePage';
import { DayPage } from '../pages/day/DayPage';
import { EntryDetailPage } from '../pages/entryDetail/EntryDetailPage';
import { ExperimentsPage } from '../pages/experiments/ExperimentsPage';
import { NewExperimentPage } from '../pages/experiments/NewExperimentPage';
import { FlarePage } from '../pages/flares/FlarePage';
import { FlaresPage } from '../pages/flares/FlaresPage';
import { GetHelpPage } from '../pages/getHelp/GetHelpPage';
import { GoalsPage } from '../pages/goals/GoalsPage';
import { HistoryPage } from '../pages/history/HistoryPage';
import { MeasurementsPage } from '../pages/measurements/MeasurementsPage';
import { MeasurementTypePage } from '../pages/measurements/MeasurementTypePage';
import { AddMedicationPage } from '../pages/medications/AddMedicationPage';
import { EditMedicationPage } from '../pages/medications/EditMedicationPage';
import { MedicationPage } from '../pages/medications/MedicationPage';
import { OnboardingPage } from '../pages/onboarding/OnboardingPage';
import { PaywallPage } from '../pages/paywall/PaywallPage';
import { InstrumentPage } from '../pages/questionnaires/InstrumentPage';
import { QuestionnaireFormPage } from '../pages/questionnaires/QuestionnaireFormPage';
import { QuestionnaireResultPage } from '../pages/questionnaires/QuestionnaireResultPage';
import { QuestionnairesPage } from '../pages/questionnaires/QuestionnairesPage';
import { HealthDataPage } from '../pages/settings/HealthDataPage';
import { LocationPage } from '../pages/settings/LocationPage';
import { PrivacyPage } from '../pages/settings/PrivacyPage';
import { RemindersPage } from '../pages/settings/RemindersPage';
import { SettingsPage } from '../pages/settings/SettingsPage';
import { SurfacesPage } from '../pages/settings/SurfacesPage';
import { AdvicePage } from '../pages/today/AdvicePage';
import type { StackParams } from '../types/routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

export function RootStack(): ReactNode {
  const { onboardingComplete } = useSettings();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {onboardingComplete ? (
        <Stack.Screen name="Tabs" component={Tabs} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingPage} />
      )}
      <Stack.Screen name="EntryDetail" component={EntryDetailPage} />
      <Stack.Screen name="CatchUp" component={CatchUpPage} />
      {/* A swipe across History changes the month, so only a swipe from the edge goes back. */}
      <Stack.Screen name="History" component={HistoryPage} options={{ fullScreenGestureEnabled: false }} />
      <Stack.Screen name="Day" component={DayPage} />
      <Stack.Screen name="Questionnaires" component={QuestionnairesPage} />
      <Stack.Screen name="Instrument" component={InstrumentPage} />
      <Stack.Screen name="QuestionnaireForm" component={QuestionnaireFormPage} />
      <Stack.Screen name="QuestionnaireResult" component={QuestionnaireResultPage} />
      <Stack.Screen name="GetHelp" component={GetHelpPage} />
      <Stack.Screen name="AddMedication" component={AddMedicationPage} />
      <Stack.Screen name="EditMedication" component={EditMedicationPage} />
      <Stack.Screen name="Medication" component={MedicationPage} />
      <Stack.Screen name="Goals" component={GoalsPage} />
      <Stack.Screen name="Measurements" component={MeasurementsPage} />
      <Stack.Screen name="MeasurementType" component={MeasurementTypePage} />
      <Stack.Screen name="Advice" component={AdvicePage} />
      <Stack.Screen name="Ask" component={AskPage} />
      <Stack.Screen name="Flares" component={FlaresPage} />
      <Stack.Screen name="Flare" component={FlarePage} />
      <Stack.Screen name="Experiments" component={ExperimentsPage} />
      <Stack.Screen name="NewExperiment" component={NewExperimentPage} />
      <Stack.Screen name="Appointment" component={AppointmentPage} />
      <Stack.Screen name="Visit" component={VisitPage} />
      <Stack.Screen name="Brief" component={BriefPage} />
      <Stack.Screen name="Paywall" component={PaywallPage} />
      <Stack.Screen name="Settings" component={SettingsPage} />
      <Stack.Screen name="Reminders" component={RemindersPage} />
      <Stack.Screen name="Location" component={LocationPage} />
      <Stack.Screen name="HealthData" component={HealthDataPage} />
      <Stack.Screen name="Surfaces" component={SurfacesPage} />
      <Stack.Screen name="Privacy" component={PrivacyPage} />
      <Stack.Screen name="Data" component={DataPage} />
      <Stack.Screen name="Restore" component={RestorePage} />
      <Stack.Screen name="Import" component={ImportPage} />
      <Stack.Screen name="Erase" component={ErasePage} />
    </Stack.Navigator>
  );
}
