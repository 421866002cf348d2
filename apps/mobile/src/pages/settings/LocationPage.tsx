import type { ReactNode } from 'react';
import { LocationChooser } from '../../components/settings/LocationChooser';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';

export function LocationPage(): ReactNode {
  return (
    <StackScreen title="Pressure outlook">
      <Text color="muted">
        See five days of air pressure on Today. It describes the weather, and does not predict your pain. Only
        a rough location is used.
      </Text>
      <LocationChooser />
    </StackScreen>
  );
}
