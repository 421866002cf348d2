import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Fill, Row } from './Layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface RowTextProps {
  title: string;
  detail?: string | null;
}

interface LinkRowProps extends RowTextProps {
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  badge?: string;
  onPress: () => void;
}

function RowText({ title, detail }: RowTextProps): ReactNode {
  return (
    <>
      <Text preset="strong">{title}</Text>
      {detail ? <Caption>{detail}</Caption> : null}
    </>
  );
}

/** A row that opens a screen or a sheet. */
export function LinkRow({
  title,
  detail,
  icon,
  trailingIcon = ChevronRight,
  badge,
  onPress,
}: LinkRowProps): ReactNode {
  const { colors, hasLargeText } = useTheme();
  return (
    <Touchable role="button" onPress={onPress} style={styles.row}>
      {icon && !hasLargeText && <Icon icon={icon} size={22} />}
      <Row wrap style={styles.content}>
        <Fill minWidth={120}>
          <RowText title={title} detail={detail} />
        </Fill>
        {badge !== undefined && (
          <View style={[styles.badge, { backgroundColor: colors.soft }]}>
            <Text preset="captionStrong" color="accent">
              {badge}
            </Text>
          </View>
        )}
      </Row>
      <Icon icon={trailingIcon} color="muted" />
    </Touchable>
  );
}

/** A row of text with controls at its end, which wrap below the text when space is short. */
export function ActionRow({ title, detail, children }: PropsWithChildren<RowTextProps>): ReactNode {
  return (
    <Row wrap style={styles.row}>
      <Fill minWidth={130}>
        <RowText title={title} detail={detail} />
      </Fill>
      <Row wrap gap="md" style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

export function SwitchRow({
  title,
  detail,
  value,
  onChange,
}: RowTextProps & { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const { colors } = useTheme();
  // The whole row is the control, so the track is drawn rather than nesting a second, focusable Switch.
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <Fill>
        <RowText title={title} detail={detail} />
      </Fill>
      <View
        style={[
          styles.track,
          value
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { borderColor: colors.muted },
        ]}
      >
        <View
          style={[
            styles.thumb,
            value
              ? { backgroundColor: colors.onAccent, alignSelf: 'flex-end' }
              : { backgroundColor: colors.muted },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10 },
  content: { flex: 1 },
  actions: { marginLeft: 'auto' },
  badge: { borderRadius: RADIUS.pill, paddingHorizontal: 10, paddingVertical: SPACING.xs },
  track: { width: 52, height: 32, borderRadius: RADIUS.pill, borderWidth: 2, padding: SPACING.xs },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill },
});
