import { getSeverityColor, getSeverityTextRole, type ColorRole } from '@quiltday/core/appearance/palette';
import type { Day } from '@quiltday/core/calendar/day';
import type { DaySummary } from '@quiltday/core/diary/daySummary';
import { RATING_LABELS, toSeverity, type RatingField } from '@quiltday/core/diary/ratings';
import { isDayLocked } from '@quiltday/core/subscription/gate';
import { formatDay } from '@quiltday/core/text/formatDate';
import { formatNumber } from '@quiltday/core/text/formatNumber';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Bed from 'lucide-react-native/icons/bed';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../contexts/CurrentDayContext';
import { useTier } from '../../contexts/SubscriptionContext';
import { useTheme } from '../../contexts/ThemeContext';

interface DayPatchProps {
  date: Day;
  field: RatingField;
  summary: DaySummary | undefined;
}

interface PatchContent {
  description: string;
  severity?: number;
  icon?: LucideIcon;
  background?: ColorRole;
}

function getPatchContent({ field, summary }: DayPatchProps, isLocked: boolean): PatchContent {
  if (!summary) return { description: 'not logged' };
  if (isLocked)
    return { description: 'kept, opens with Quiltday Plus', icon: Lock, background: 'background' };
  if (summary.tooUnwell) return { description: 'too unwell to log', icon: Bed, background: 'soft' };
  const label = RATING_LABELS[field].toLowerCase();
  const value = summary[field];
  if (value === null) return { description: `has an entry, but no ${label} rating`, icon: Ellipsis };
  return { description: `${label} ${formatNumber(value)}`, severity: toSeverity(field, value) };
}

export function DayPatch(props: DayPatchProps): ReactNode {
  const { date } = props;
  const navigation = useNavigation();
  const theme = useTheme();
  const today = useToday();
  const isLocked = isDayLocked(useTier(), date, today);
  const { description, severity, icon, background = 'card' } = getPatchContent(props, isLocked);

  const dayNumber = (
    <Text
      preset={date === today ? 'captionStrong' : 'caption'}
      color={severity === undefined ? 'muted' : getSeverityTextRole(severity)}
      maxScale={1.4}
    >
      {Number(date.slice(8))}
    </Text>
  );
  if (date > today) return <View style={styles.patch}>{dayNumber}</View>;

  const backgroundColor =
    severity === undefined ? theme.colors[background] : getSeverityColor(theme, severity);
  return (
    <Touchable
      role="button"
      aria-label={`${formatDay(date, 'full')}, ${description}`}
      onPress={() => (isLocked ? navigation.navigate('Paywall') : navigation.navigate('Day', { date }))}
      style={[
        styles.patch,
        {
          backgroundColor,
          borderWidth: 1,
          borderColor: severity === undefined ? theme.colors.line : backgroundColor,
        },
        date === today && { borderWidth: 2, borderColor: theme.colors.ink },
      ]}
    >
      {dayNumber}
      {icon && <Icon icon={icon} color="muted" size={12} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  patch: { height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
});
