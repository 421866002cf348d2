import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../contexts/ThemeContext';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '../theme/metrics';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Fill, Row } from './Layout';
import { Text } from './Text';
import type { ToastOptions } from './toasts';

function Toast({
  message: { message, action, onDismiss = hideMessage },
}: {
  message: ToastOptions;
}): ReactNode {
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
              action.onPress();
              hideMessage();
            }}
          />
        )}
      </Row>
      <IconButton variant="plain" label="Dismiss" icon={X} onPress={onDismiss} />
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
