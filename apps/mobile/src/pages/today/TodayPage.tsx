import { formatDay } from '@quiltday/core/text/formatDate';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/TabScreen';
import { useToday } from '../../contexts/CurrentDayContext';
import { CatchUpCard } from './CatchUpCard';
import { CheckIn } from './CheckIn';
import { DosesCard } from './DosesCard';
import { ExperimentRow } from './ExperimentRow';
import { FiqrDueCard } from './FiqrDueCard';
import { InsightCards } from './InsightCards';
import { PressureStrip } from './PressureStrip';

export function TodayPage(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <TabScreen
      title="Today"
      overline={formatDay(today, 'full')}
      action={
        <IconButton label="History" icon={CalendarDays} onPress={() => navigation.navigate('History')} />
      }
    >
      <CheckIn />
      <CatchUpCard />
      <DosesCard />
      {/* These appear a moment after a tap, so they sit below the dose buttons and never move them. */}
      <InsightCards />
      <PressureStrip />
      <ExperimentRow />
      <FiqrDueCard />
    </TabScreen>
  );
}
