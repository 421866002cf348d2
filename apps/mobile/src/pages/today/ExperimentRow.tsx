import { countDaysBetween } from '@quiltday/core/calendar/day';
import { describeExperiment } from '@quiltday/core/insights/experiments/describeExperiment';
import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { LinkRow } from '../../components/ListRow';
import { useToday } from '../../contexts/CurrentDayContext';
import { useExperimentList } from '../../hooks/experiments';

const RESULT_REMINDER_DAY_COUNT = 3;

export function ExperimentRow(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  // The free window holds every experiment that Today can mention, and keeps the read short.
  const list = useExperimentList(today, 'free').data;
  const result =
    list?.running ??
    list?.past.find(
      ({ status, endDate }) =>
        status === 'done' && countDaysBetween(endDate, today) <= RESULT_REMINDER_DAY_COUNT,
    );
  if (!result) return null;
  const { title, progress } = describeExperiment(result, today);
  return (
    <ListCard>
      <LinkRow
        icon={FlaskConical}
        title={title}
        detail={result.status === 'done' ? 'Your experiment has finished. See the result.' : progress}
        onPress={() => navigation.navigate('Experiments')}
      />
    </ListCard>
  );
}
