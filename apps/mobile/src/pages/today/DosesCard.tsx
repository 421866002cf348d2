import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { QueryView } from '../../components/QueryView';
import { ScheduledDosesCard } from '../../components/ScheduledDosesCard';
import { useToday } from '../../contexts/CurrentDayContext';
import { useTodayDoses } from '../../hooks/medications';
import { AsNeededDoseRow } from './AsNeededDoseRow';

export function DosesCard(): ReactNode {
  const query = useTodayDoses(useToday());
  return (
    <QueryView query={query} isOptional>
      {({ doses, asNeeded }) => (
        <>
          <ScheduledDosesCard title="Today’s doses" rows={doses} />
          {asNeeded.length > 0 && (
            <ListCard title="As needed">
              {asNeeded.map((row) => (
                <AsNeededDoseRow key={row.medicationId} row={row} />
              ))}
            </ListCard>
          )}
        </>
      )}
    </QueryView>
  );
}
