import { countDays } from '@quiltday/core/calendar/day';
import { describeAdherence, describeAsNeededUse } from '@quiltday/core/medications/describeMedication';
import type { DoseRow } from '@quiltday/core/medications/doseRows';
import { FREE_DAY_COUNT } from '@quiltday/core/subscription/gate';
import { formatPastDay, formatTime } from '@quiltday/core/text/formatDate';
import { formatCount } from '@quiltday/core/text/formatNumber';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { AddDoseSheet, CorrectDoseSheet } from '../../components/DoseLogSheet';
import { Column, Row } from '../../components/Layout';
import { LinkRow } from '../../components/ListRow';
import { PagedListCard } from '../../components/PagedListCard';
import { PendingScreen } from '../../components/PendingScreen';
import { HistoryLock } from '../../components/PlusLock';
import { ProgressBar } from '../../components/ProgressBar';
import { StackScreen } from '../../components/StackScreen';
import { Caption, Heading, Text } from '../../components/Text';
import { useDeleteMedication, useMedicationDetail } from '../../hooks/medications';
import { useGrowingRange } from '../../hooks/useGrowingRange';
import type { PageProps } from '../../types/routes';
import { CoursesCard } from './CoursesCard';
import { RestartSheet } from './RestartSheet';
import { StopSheet } from './StopSheet';

type OpenSheet = { kind: 'stop' | 'restart' | 'addDose' } | { kind: 'correctDose'; row: DoseRow };

export function MedicationPage({ navigation, route }: PageProps<'Medication'>): ReactNode {
  const { id } = route.params;
  const { range, isAtLimit, extendRange } = useGrowingRange(FREE_DAY_COUNT);
  const query = useMedicationDetail(id, range);
  const remove = useDeleteMedication(() => navigation.goBack());
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  if (!query.data)
    return (
      <PendingScreen title="Medication" query={query} missingMessage="This medication has been deleted." />
    );
  const { medication, courses, adherence, asNeededUse, history, hasEarlierHistory } = query.data;
  const { name, course, status, scheduleText, statusText, remind } = medication;
  const isAsNeeded = course.schedule.type === 'asNeeded';
  const periodText = `last ${formatCount(countDays(query.data.range), 'day')}`;

  return (
    <StackScreen title={name}>
      <Card>
        <Column gap="none">
          {course.dose !== '' && <Heading preset="headline">{course.dose}</Heading>}
          <Text>{scheduleText}</Text>
          {statusText !== null && <Caption>{statusText}</Caption>}
          {status !== 'stopped' && !isAsNeeded && <Caption>Reminders are {remind ? 'on' : 'off'}</Caption>}
        </Column>
        <Row wrap>
          {status === 'stopped' ? (
            <Button label="Restart" onPress={() => setSheet({ kind: 'restart' })} />
          ) : (
            <>
              <Button
                variant="soft"
                label="Edit"
                icon={Pencil}
                onPress={() => navigation.navigate('EditMedication', { id })}
              />
              <Button variant="soft" label="Stop" onPress={() => setSheet({ kind: 'stop' })} />
            </>
          )}
        </Row>
      </Card>
      {(adherence ?? asNeededUse) && (
        <Card title={`In the ${periodText}`}>
          {adherence && <Text>{describeAdherence(adherence)}</Text>}
          {adherence && (
            <ProgressBar label="Doses taken" value={adherence.takenCount} max={adherence.dueCount} />
          )}
          {asNeededUse && <Text>{describeAsNeededUse(asNeededUse)}</Text>}
        </Card>
      )}
      <CoursesCard courses={courses} periodText={periodText} />
      <Button
        variant="soft"
        label={isAsNeeded ? 'Add a dose' : 'Add an extra dose'}
        icon={Plus}
        onPress={() => setSheet({ kind: 'addDose' })}
      />
      <PagedListCard
        title="Dose history"
        items={history.flatMap(({ rows }) => [...rows].reverse())}
        renderItem={(row) => (
          <LinkRow
            key={row.key}
            title={`${formatPastDay(row.date, range.end)}, ${formatTime(row.time)}`}
            detail={[row.stateText, row.dose].filter(Boolean).join(' · ')}
            trailingIcon={Pencil}
            onPress={() => setSheet({ kind: 'correctDose', row })}
          />
        )}
      />
      {hasEarlierHistory &&
        (isAtLimit ? (
          <HistoryLock itemsName="doses" />
        ) : (
          <Button variant="soft" label="Look further back" onPress={extendRange} />
        ))}
      <ConfirmButton
        label="Delete this medication"
        question={`Delete ${name}?`}
        consequence="Its whole history will be removed for good. To keep the history, use Stop instead."
        onConfirm={() => remove.run(id)}
      />
      {sheet?.kind === 'stop' && (
        <StopSheet
          medication={medication}
          hasPlannedChanges={courses.some(({ canCancel }) => canCancel)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'restart' && <RestartSheet medication={medication} onClose={closeSheet} />}
      {sheet?.kind === 'addDose' && <AddDoseSheet medication={medication} onClose={closeSheet} />}
      {sheet?.kind === 'correctDose' && <CorrectDoseSheet row={sheet.row} onClose={closeSheet} />}
    </StackScreen>
  );
}
