import type { ReactNode } from 'react';
import { Card, ListCard } from '../../components/Card';
import { HealthConnectionCard } from '../../components/settings/HealthConnection';
import { LocationChooser } from '../../components/settings/LocationChooser';
import { LogTimeFields } from '../../components/settings/LogTimeFields';
import { NotificationPermissionCard } from '../../components/settings/NotificationPermissionCard';
import { SettingSwitch } from '../../components/settings/SettingSwitch';
import { ButtonSizeStep } from './ButtonSizeStep';
import { ExistingDiaryStep } from './ExistingDiaryStep';

interface OnboardingStep {
  title: string;
  introduction: string;
  content: ReactNode;
}

/**
 * The optional steps that follow the notice. Each saves its own choice as it is made. Restore comes
 * first because it replaces the preferences that later steps set.
 */
export const ONBOARDING_STEPS: readonly OnboardingStep[] = [
  {
    title: 'Already keep a diary?',
    introduction: 'Bring it with you, or tap Next to start fresh.',
    content: <ExistingDiaryStep />,
  },
  {
    title: 'When suits you?',
    introduction: 'You can log in the morning, the evening or both. Once a day is plenty.',
    content: (
      <Card>
        <LogTimeFields />
      </Card>
    ),
  },
  {
    title: 'Easy on the hands',
    introduction: 'Choose the size that feels comfortable.',
    content: <ButtonSizeStep />,
  },
  {
    title: 'Gentle reminders',
    introduction: 'Quiltday can remind you of each dose, and you can mark it taken from the notification.',
    content: (
      <>
        <NotificationPermissionCard />
        <ListCard>
          <SettingSwitch name="checkInRemindersOn" />
        </ListCard>
      </>
    ),
  },
  {
    title: 'The weather ahead',
    introduction: 'See five days of air pressure on Today. Only a rough location is used.',
    content: <LocationChooser />,
  },
  {
    title: 'Body signals',
    introduction: 'If you have a watch or count steps, Quiltday can look for patterns in those too.',
    content: <HealthConnectionCard />,
  },
  {
    title: 'Help us improve?',
    introduction: 'This is off unless you turn it on. You can change all of these choices in Settings.',
    content: (
      <ListCard>
        <SettingSwitch name="analyticsOn" />
      </ListCard>
    ),
  },
];
