import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import FlashMessage, { hideMessage, showMessage, type MessageOptions } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../contexts/ThemeContext';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '../theme/metrics';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Fill, Row } from './Layout';
import { Text } from './Text';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastOptions extends MessageOptions {
  action?: ToastAction;
}

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;

/** The retries of every failure since the failure toast appeared, so that one Retry repeats them all. */
let pendingRetries: (() => void)[] = [];

function presentToast(options: ToastOptions): void {
  showMessage(options);
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function dismissToast(): void {
  pendingRetries = [];
  hideMessage();
}

export function showToast(message: string, action?: ToastAction): void {
  // An unresolved failure has priority: replacing it would hide an unsaved change.
  if (pendingRetries.length > 0) return;
  presentToast({ message, action, duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS });
}

/** Stays until the person retries or dismisses it. */
export function showFailureToast(retry: () => void, message: string = 'That did not save.'): void {
  const retries = [...pendingRetries, retry];
  pendingRetries = retries;
  const action = {
    label: 'Retry',
    onPress: () => retries.forEach((runRetry) => runRetry()),
  } satisfies ToastAction;
  presentToast({ message, action, autoHide: false });
}

function Toast({ message: { message, action } }: { message: ToastOptions }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      role="status"
      gap="none"
      style={[styles.toast, { backgroundColor: colors.soft, borderColor: colors.accent }]}
    >
      <Row wrap gap="xs" style={styles.content}>
        <Fill minWidth={130}>
          <Text>{message}</Text>
        </Fill>
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </Row>
      <IconButton variant="plain" label="Dismiss" icon={X} onPress={dismissToast} />
    </Row>
  );
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashMessage
      animated={false}
      position={{ bottom: TAB_BAR_HEIGHT + insets.bottom + SPACING.lg }}
      MessageComponent={Toast}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: SPACING.lg,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  content: { flex: 1 },
});
