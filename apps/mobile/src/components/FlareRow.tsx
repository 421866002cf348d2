import { describeFlare } from '@quiltday/core/insights/flares/describeFlare';
import type { Flare } from '@quiltday/core/insights/flares/flare';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '../contexts/CurrentDayContext';
import { LinkRow } from './ListRow';

export function FlareRow({ flare }: { flare: Flare }): ReactNode {
  const navigation = useNavigation();
  const { title, summary } = describeFlare(flare, useToday());
  return (
    <LinkRow
      title={title}
      detail={summary}
      onPress={() => navigation.navigate('Flare', { date: flare.startDate })}
    />
  );
}
