import { formatCount } from '@quiltday/core/text/formatNumber';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { LinkRow } from '../../components/ListRow';
import { useToday } from '../../contexts/CurrentDayContext';
import { useCatchUp } from '../../hooks/diary';

export function CatchUpCard(): ReactNode {
  const navigation = useNavigation();
  const missedDayCount = useCatchUp(useToday()).data?.missedDayCount ?? 0;
  if (missedDayCount === 0) return null;
  return (
    <ListCard>
      <LinkRow
        icon={CalendarPlus}
        title={`Catch up on ${formatCount(missedDayCount, 'day')}`}
        detail="Only if you feel up to it"
        onPress={() => navigation.navigate('CatchUp')}
      />
    </ListCard>
  );
}
