import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { NotificationPermissionCard } from '../../components/settings/NotificationPermissionCard';
import { SettingSwitch } from '../../components/settings/SettingSwitch';
import { StackScreen } from '../../components/StackScreen';
import { Caption } from '../../components/Text';
import { useCanUse } from '../../contexts/SubscriptionContext';

export function RemindersPage(): ReactNode {
  const canUseForecast = useCanUse('forecast');
  const canUsePacing = useCanUse('pacing');
  return (
    <StackScreen title="Reminders">
      <NotificationPermissionCard />
      <ListCard>
        <SettingSwitch name="checkInRemindersOn" />
        <SettingSwitch name="hideMedicationNames" />
        {canUseForecast && <SettingSwitch name="forecastNoticeOn" />}
        {canUsePacing && <SettingSwitch name="pacingNoticeOn" />}
      </ListCard>
      <Caption>Each medication has its own reminder switch, under Edit.</Caption>
    </StackScreen>
  );
}
