import { MAX_SLEEP_HOURS } from '@quiltday/core/diary/ratings';
import { formatCount, formatNumber } from '@quiltday/core/text/formatNumber';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Heading, Text } from '../../components/Text';

const STEP_HOURS = 0.5;
const INITIAL_HOURS = 7;

export function SleepHoursCard({
  hours,
  onChange,
}: {
  hours: number | null;
  onChange: (hours: number | null) => void;
}): ReactNode {
  function adjustHours(deltaHours: number): void {
    const adjustedHours =
      hours === null ? INITIAL_HOURS : Math.min(MAX_SLEEP_HOURS, Math.max(0, hours + deltaHours));
    onChange(adjustedHours);
    AccessibilityInfo.announceForAccessibility(formatCount(adjustedHours, 'hour'));
  }

  return (
    <Card style={hours !== null && styles.cardWithClear}>
      <Row spread wrap>
        <Heading>Sleep last night</Heading>
        <Row gap="xs">
          <IconButton
            label="Less sleep"
            icon={Minus}
            disabled={hours === 0}
            onPress={() => adjustHours(-STEP_HOURS)}
          />
          <Text
            preset={hours === null ? 'caption' : 'strong'}
            color={hours === null ? 'muted' : 'ink'}
            align="center"
            style={styles.value}
          >
            {hours === null ? 'Not set' : `${formatNumber(hours)} h`}
          </Text>
          <IconButton
            label="More sleep"
            icon={Plus}
            disabled={hours === MAX_SLEEP_HOURS}
            onPress={() => adjustHours(STEP_HOURS)}
          />
        </Row>
      </Row>
      {hours !== null && (
        <Button variant="text" alignStart label="Clear hours" onPress={() => onChange(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithClear: { gap: 0, paddingBottom: 2 },
  value: { minWidth: 60 },
});
