import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/MessageScreen';
import { Notice } from '../../components/Notice';
import { IsLockedContext } from '../../contexts/IsLockedContext';
import { useAppLock } from '../../hooks/appLock';

/** `children` stay mounted while hidden, so that an unfinished form survives the lock. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const { isLocked, hasFailed, requestUnlock } = useAppLock();
  return (
    <IsLockedContext value={isLocked}>
      <View aria-hidden={isLocked} collapsable={false} style={[styles.content, isLocked && styles.hidden]}>
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <MessageScreen
            title="Quiltday is locked"
            message="Use your face, fingerprint or passcode to open your diary."
          >
            <Button label="Unlock" onPress={requestUnlock} />
            {hasFailed && <Notice tone="danger" text="That did not unlock it. Please try again." />}
          </MessageScreen>
        </View>
      )}
    </IsLockedContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would unmount the native navigator and pop its screens.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
