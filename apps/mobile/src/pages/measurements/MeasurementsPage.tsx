import { getRangeEndingOn } from '@quiltday/core/calendar/day';
import {
  formatReading,
  SUGGESTED_MEASUREMENT_TYPES,
  type MeasurementTypeDefinition,
} from '@quiltday/core/measurements/measurement';
import { FREE_DAY_COUNT } from '@quiltday/core/subscription/gate';
import { formatPastDay } from '@quiltday/core/text/formatDate';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Card, ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { LinkRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { useToday } from '../../contexts/CurrentDayContext';
import { useMeasurementHistories } from '../../hooks/measurements';
import type { PageProps } from '../../types/routes';
import { MeasurementTypeSheet } from './MeasurementTypeSheet';

const EMPTY_DEFINITION: MeasurementTypeDefinition = {
  name: '',
  unit: '',
  hasSecondValue: false,
  dailyAggregation: 'last',
};

export function MeasurementsPage({ navigation }: PageProps<'Measurements'>): ReactNode {
  const today = useToday();
  const query = useMeasurementHistories(getRangeEndingOn(today, FREE_DAY_COUNT));
  const [newDefinition, setNewDefinition] = useState<MeasurementTypeDefinition | null>(null);
  return (
    <StackScreen title="Measurements">
      <QueryView query={query}>
        {(histories) => (
          <>
            {histories.length === 0 ? (
              <EmptyState message="Track anything with a number, and see it beside your pain on Trends." />
            ) : (
              <ListCard>
                {histories.map(({ type, latestReading }) => (
                  <LinkRow
                    key={type.id}
                    title={type.name}
                    detail={
                      latestReading
                        ? `${formatReading(latestReading, type.unit)} on ${formatPastDay(latestReading.date, today)}`
                        : 'No recent values'
                    }
                    onPress={() => navigation.navigate('MeasurementType', { id: type.id })}
                  />
                ))}
              </ListCard>
            )}
            <Card title="Start tracking">
              <Row wrap>
                {SUGGESTED_MEASUREMENT_TYPES.filter(
                  ({ name }) => !histories.some(({ type }) => type.name === name),
                ).map((definition) => (
                  <Chip
                    key={definition.name}
                    label={definition.name}
                    icon={Plus}
                    onPress={() => setNewDefinition(definition)}
                  />
                ))}
                <Chip label="Your own" icon={Plus} onPress={() => setNewDefinition(EMPTY_DEFINITION)} />
              </Row>
            </Card>
          </>
        )}
      </QueryView>
      {newDefinition && (
        <MeasurementTypeSheet definition={newDefinition} onClose={() => setNewDefinition(null)} />
      )}
    </StackScreen>
  );
}
