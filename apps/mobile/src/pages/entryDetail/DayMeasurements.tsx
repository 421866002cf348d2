import type { Day } from '@quiltday/core/calendar/day';
import { formatReading } from '@quiltday/core/measurements/measurement';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { ReadingSheet, type ReadingTarget } from '../../components/ReadingSheet';
import { useMeasurementHistories } from '../../hooks/measurements';

export function DayMeasurements({ date }: { date: Day }): ReactNode {
  const navigation = useNavigation();
  const query = useMeasurementHistories({ start: date, end: date });
  const [target, setTarget] = useState<ReadingTarget | null>(null);
  return (
    <>
      <QueryView query={query}>
        {(histories) =>
          histories.length === 0 ? (
            <Button
              variant="soft"
              label="Track water, weight or more"
              onPress={() => navigation.navigate('Measurements')}
            />
          ) : (
            histories.map(({ type, measurements }) => (
              <Field key={type.id} label={type.name}>
                <Row wrap>
                  <Chip
                    label="Add"
                    accessibleName={`Add ${type.name}`}
                    icon={Plus}
                    onPress={() => setTarget({ type, date })}
                  />
                  {measurements.map((measurement) => (
                    <Chip
                      key={measurement.id}
                      label={formatReading(measurement, type.unit)}
                      onPress={() => setTarget({ type, date, measurement })}
                    />
                  ))}
                </Row>
              </Field>
            ))
          )
        }
      </QueryView>
      {target && <ReadingSheet {...target} onClose={() => setTarget(null)} />}
    </>
  );
}
