import { describeBriefPeriod } from '@quiltday/core/report/brief/describeBrief';
import { formatDay } from '@quiltday/core/text/formatDate';
import { formatCount } from '@quiltday/core/text/formatNumber';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { LinkRow } from '../../components/ListRow';
import { useBriefs, useVisits } from '../../hooks/appointment';

const INITIAL_ROW_COUNT = 4;

/** Saved visits and briefs, which stay readable without a subscription. */
export function PastRecords(): ReactNode {
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // One extra row shows whether there are more.
  const visits = useVisits(rowCount + 1).data ?? [];
  const briefs = useBriefs(rowCount + 1).data ?? [];
  return (
    <>
      {visits.length > 0 && (
        <ListCard title="Past visits">
          {visits.slice(0, rowCount).map(({ id, date, questions }) => (
            <LinkRow
              key={id}
              title={`Visit, ${formatDay(date, 'dayMonthYear')}`}
              detail={formatCount(questions.length, 'question')}
              onPress={() => navigation.navigate('Visit', { id })}
            />
          ))}
        </ListCard>
      )}
      {briefs.length > 0 && (
        <ListCard title="Saved briefs">
          {briefs.slice(0, rowCount).map((brief) => (
            <LinkRow
              key={brief.id}
              title="AI-written brief"
              detail={describeBriefPeriod(brief)}
              onPress={() => navigation.navigate('Brief', { id: brief.id })}
            />
          ))}
        </ListCard>
      )}
      {Math.max(visits.length, briefs.length) > rowCount && (
        <Button variant="text" label="Show more" onPress={() => setRowCount(rowCount * 3)} />
      )}
    </>
  );
}
