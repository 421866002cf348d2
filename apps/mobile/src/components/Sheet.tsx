import X from 'lucide-react-native/icons/x';
import { useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState, ScrollView, StyleSheet } from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsLockedContext } from '../contexts/IsLockedContext';
import { useSettings } from '../contexts/SettingsContext';
import { useTheme } from '../contexts/ThemeContext';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { RADIUS, SPACING } from '../theme/metrics';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Column, Fill, Row } from './Layout';
import { Notice } from './Notice';
import { Heading } from './Text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Asks before closing, which would discard what the person has entered. */
  hasInput?: boolean;
  /** Repeats a failure inside the sheet, which covers the toast. */
  hasFailed?: boolean;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  hasInput = false,
  hasFailed = false,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasReducedMotion = useReducedMotion();
  const isLocked = useContext(IsLockedContext);
  const [appState, setAppState] = useState(AppState.currentState);
  useAppStateChange(setAppState);
  // The blur of the iOS app switcher does not cover a modal.
  const isConcealed = useSettings().appLockOn && appState !== 'active';
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = (): void => (hasInput ? setIsConfirmingClose(true) : onClose());

  return (
    <RawBottomSheet
      closeDuration={0}
      closeOnPressMask={!hasInput}
      onClose={onClose}
      customAvoidingViewProps={{ behavior: 'padding' }}
      customModalProps={{
        // A native modal is drawn above the lock screen.
        visible: !isLocked,
        animationType: hasReducedMotion ? 'none' : 'fade',
        statusBarTranslucent: true,
        onRequestClose: requestClose,
        'aria-label': title,
      }}
      customStyles={{
        container: [styles.container, { backgroundColor: colors.card, opacity: isConcealed ? 0 : 1 }],
      }}
    >
      <Row style={styles.header}>
        <Fill>
          <Heading preset="headline" maxScale={1.3}>
            {title}
          </Heading>
        </Fill>
        <IconButton label="Close" icon={X} onPress={requestClose} />
      </Row>
      {isConfirmingClose && (
        <Column gap="none" style={styles.confirmation}>
          <Notice tone="danger" text="What you have entered has not been saved yet." />
          <Row spread wrap>
            <Button variant="text" label="Keep editing" onPress={() => setIsConfirmingClose(false)} />
            <Button variant="dangerText" label="Close without saving" onPress={onClose} />
          </Row>
        </Column>
      )}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
      >
        {children}
        {hasFailed && (
          <Notice tone="danger" text="That did not work, and nothing has changed. Please try again." />
        )}
      </ScrollView>
    </RawBottomSheet>
  );
}

const styles = StyleSheet.create({
  container: {
    height: 'auto',
    maxHeight: '90%',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  header: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  confirmation: { paddingHorizontal: SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
});
