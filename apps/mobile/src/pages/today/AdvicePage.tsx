import type { ReactNode } from 'react';
import { StackScreen } from '../../components/StackScreen';
import { Caption } from '../../components/Text';
import { useToday } from '../../contexts/CurrentDayContext';
import { useTier } from '../../contexts/SubscriptionContext';
import { useCurrentInsights } from '../../hooks/insights';
import { InsightCardList } from './InsightCards';

/** Opened by a forecast or pacing notification, because on Today its reasons are below the fold. */
export function AdvicePage(): ReactNode {
  const query = useCurrentInsights(useToday(), useTier());
  return (
    <StackScreen title="Take it gently">
      <InsightCardList query={query} />
      <Caption>
        Pacing warnings and the evening forecast show here, and on Today, for as long as they apply.
      </Caption>
    </StackScreen>
  );
}
