import type { Day } from '@quiltday/core/calendar/day';
import type { CatchUpAnswer } from '@quiltday/core/diary/catchUp';
import { RATING_FIELDS, type RatingField } from '@quiltday/core/diary/ratings';
import { formatDay } from '@quiltday/core/text/formatDate';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { SymptomBand } from '../../components/SymptomBand';
import { Heading } from '../../components/Text';
import { useStableCallback } from '../../hooks/useStableCallback';

interface CatchUpDayCardProps {
  date: Day;
  answer: CatchUpAnswer | undefined;
  /** Receives only what was tapped. Undefined clears the day. */
  onChange: (date: Day, answer: CatchUpAnswer | undefined) => void;
}

/** Shows only the pain band until it is tapped, which keeps 14 days short enough to scan. */
export const CatchUpDayCard = memo(function CatchUpDayCard({
  date,
  answer,
  onChange,
}: CatchUpDayCardProps): ReactNode {
  const isTooUnwell = answer?.kind === 'tooUnwell';
  const ratings = answer?.kind === 'rated' ? answer.ratings : null;
  const [wasExpanded, setWasExpanded] = useState(false);
  const isExpanded = wasExpanded || ratings !== null;
  const canExpand = !isExpanded && !isTooUnwell;
  const visibleFields: readonly RatingField[] = isExpanded ? RATING_FIELDS : ['pain'];
  const setRating = useStableCallback((field: RatingField, value: number) =>
    onChange(date, { kind: 'rated', ratings: { [field]: value } }),
  );

  return (
    <Card endsWithTextButton={canExpand} role="group" aria-label={formatDay(date, 'full')}>
      <Row spread wrap>
        <Heading>{formatDay(date, 'full')}</Heading>
        {ratings ? (
          <Button variant="text" label="Clear" onPress={() => onChange(date, undefined)} />
        ) : (
          <Chip
            role="checkbox"
            label="Too unwell"
            isSelected={isTooUnwell}
            onPress={() => onChange(date, isTooUnwell ? undefined : { kind: 'tooUnwell' })}
          />
        )}
      </Row>
      {!isTooUnwell &&
        visibleFields.map((field) => (
          <SymptomBand key={field} field={field} value={ratings?.[field] ?? null} onSelect={setRating} />
        ))}
      {canExpand && (
        <Button
          variant="text"
          alignStart
          label="Fatigue, fog and sleep"
          trailingIcon={ChevronDown}
          onPress={() => setWasExpanded(true)}
        />
      )}
    </Card>
  );
});
