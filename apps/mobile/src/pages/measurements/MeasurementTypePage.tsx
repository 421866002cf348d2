import { formatReading } from '@quiltday/core/measurements/measurement';
import { FREE_DAY_COUNT } from '@quiltday/core/subscription/gate';
import { formatPastDay } from '@quiltday/core/text/formatDate';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LinkRow } from '../../components/ListRow';
import { PagedListCard } from '../../components/PagedListCard';
import { PendingScreen } from '../../components/PendingScreen';
import { HistoryLock } from '../../components/PlusLock';
import { ReadingSheet, type ReadingTarget } from '../../components/ReadingSheet';
import { StackScreen } from '../../components/StackScreen';
import { useDeleteMeasurementType, useMeasurementHistories } from '../../hooks/measurements';
import { useGrowingRange } from '../../hooks/useGrowingRange';
import type { PageProps } from '../../types/routes';
import { MeasurementTypeSheet } from './MeasurementTypeSheet';

export function MeasurementTypePage({ navigation, route }: PageProps<'MeasurementType'>): ReactNode {
  const { range, isAtLimit, extendRange } = useGrowingRange(FREE_DAY_COUNT);
  const query = useMeasurementHistories(range);
  const deleteType = useDeleteMeasurementType(() => navigation.goBack());
  const [target, setTarget] = useState<ReadingTarget | null>(null);
  const [isEditing, setIsEditing] = useState(false);

  const history = query.data?.find(({ type }) => type.id === route.params.id);
  if (!history)
    return (
      <PendingScreen title="Measurement" query={query} missingMessage="This measurement has been deleted." />
    );
  const { type, measurements, hasOlderMeasurements } = history;

  return (
    <StackScreen
      title={type.name}
      action={<IconButton label="Edit" icon={Pencil} onPress={() => setIsEditing(true)} />}
      footer={<Button label="Add a value" onPress={() => setTarget({ type, date: range.end })} />}
    >
      {measurements.length === 0 && (
        <EmptyState message={hasOlderMeasurements ? 'No recent values.' : 'Your values will appear here.'} />
      )}
      <PagedListCard
        items={measurements}
        renderItem={(measurement) => (
          <LinkRow
            key={measurement.id}
            title={formatReading(measurement, type.unit)}
            detail={formatPastDay(measurement.date, range.end)}
            onPress={() => setTarget({ type, date: measurement.date, measurement })}
          />
        )}
      />
      {hasOlderMeasurements &&
        (isAtLimit ? (
          <HistoryLock itemsName="values" />
        ) : (
          <Button variant="soft" label="Look further back" onPress={extendRange} />
        ))}
      <ConfirmButton
        label={`Delete ${type.name} and all its values`}
        question={`Delete ${type.name}?`}
        consequence="All of its values will be removed for good."
        onConfirm={() => deleteType.run(type.id)}
      />
      {target && <ReadingSheet {...target} onClose={() => setTarget(null)} />}
      {isEditing && (
        <MeasurementTypeSheet definition={type} id={type.id} onClose={() => setIsEditing(false)} />
      )}
    </StackScreen>
  );
}
