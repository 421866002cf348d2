import type { ReactNode } from 'react';
import { StackScreen } from '../../components/StackScreen';
import { Caption } from '../../components/Text';
import { InsightCards } from './InsightCards';

/** Opened by a forecast or pacing notification, because on Today its reasons are below the fold. */
export function AdvicePage(): ReactNode {
  return (
    <StackScreen title="Take it gently">
      <InsightCards />
      <Caption>
        Pacing warnings and the evening forecast show here, and on Today, for as long as they apply.
      </Caption>
    </StackScreen>
  );
}
