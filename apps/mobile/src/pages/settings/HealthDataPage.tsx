import type { ReactNode } from 'react';
import { HealthConnectionCard } from '../../components/settings/HealthConnection';
import { StackScreen } from '../../components/StackScreen';
import { Caption } from '../../components/Text';

export function HealthDataPage(): ReactNode {
  return (
    <StackScreen title="Health data">
      <HealthConnectionCard />
      <Caption>
        Quiltday only reads heart rate variability, resting heart rate and steps. It never writes to your
        health data.
      </Caption>
    </StackScreen>
  );
}
