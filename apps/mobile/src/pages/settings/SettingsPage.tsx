import { describeLocation } from '@quiltday/core/pressure/savedLocation';
import Constants from 'expo-constants';
import Bell from 'lucide-react-native/icons/bell';
import Database from 'lucide-react-native/icons/database';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { toTextChoices } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { LinkRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LogTimeFields } from '../../components/settings/LogTimeFields';
import { SettingSwitch } from '../../components/settings/SettingSwitch';
import { StackScreen } from '../../components/StackScreen';
import { Caption } from '../../components/Text';
import { useSettings } from '../../contexts/SettingsContext';
import { useSubscriptionText } from '../../hooks/subscription';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { SPACING } from '../../theme/metrics';
import type { PageProps } from '../../types/routes';
import { AppLockSwitch } from './AppLockSwitch';

const THEME_CHOICES = toTextChoices(['system', 'light', 'dark'] as const);

export function SettingsPage({ navigation }: PageProps<'Settings'>): ReactNode {
  const subscriptionText = useSubscriptionText();
  const { theme, lastLocation } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <StackScreen title="Settings">
      <ListCard>
        <LinkRow
          icon={Sparkles}
          title="Quiltday Plus"
          detail={subscriptionText}
          onPress={() => navigation.navigate('Paywall')}
        />
        <LinkRow icon={Bell} title="Reminders" onPress={() => navigation.navigate('Reminders')} />
        <LinkRow
          icon={Gauge}
          title="Pressure outlook"
          detail={lastLocation ? describeLocation(lastLocation) : 'Off'}
          onPress={() => navigation.navigate('Location')}
        />
        <LinkRow icon={HeartPulse} title="Health data" onPress={() => navigation.navigate('HealthData')} />
        <LinkRow
          icon={LayoutGrid}
          title="Widgets and shortcuts"
          onPress={() => navigation.navigate('Surfaces')}
        />
        <LinkRow icon={Database} title="Backup and import" onPress={() => navigation.navigate('Data')} />
      </ListCard>
      <Card title="Log times">
        <LogTimeFields />
      </Card>
      <ListCard title="Comfort">
        <Column style={{ paddingVertical: SPACING.md }}>
          <SegmentedControl
            label="Theme"
            choices={THEME_CHOICES}
            value={theme}
            onChange={(value) => updateSettings.run({ theme: value })}
          />
        </Column>
        <SettingSwitch name="largeButtons" />
        <SettingSwitch name="hapticsOn" />
      </ListCard>
      <ListCard title="Privacy">
        <AppLockSwitch />
        <SettingSwitch name="analyticsOn" />
        <LinkRow title="What leaves this phone" onPress={() => navigation.navigate('Privacy')} />
      </ListCard>
      <Button variant="dangerText" label="Erase everything" onPress={() => navigation.navigate('Erase')} />
      <Caption align="center">
        Quiltday {Constants.expoConfig?.version} is a wellness tool, not a medical device.
      </Caption>
    </StackScreen>
  );
}
