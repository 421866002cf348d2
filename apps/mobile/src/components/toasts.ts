import { AccessibilityInfo, Keyboard } from 'react-native';
import { hideMessage, showMessage, type MessageOptions } from 'react-native-flash-message';

export interface ToastOptions extends MessageOptions {
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;

/** The retry of each edit that failed to save, by the field that it edits. */
const pendingRetries = new Map<string, () => void>();
let latestToastKind: 'message' | 'error' | 'undo' | 'retry' = 'message';

function presentToast(kind: typeof latestToastKind, options: ToastOptions): void {
  latestToastKind = kind;
  // The keyboard would cover the toast.
  Keyboard.dismiss();
  // Unsaved edits come back into view after any toast that replaced theirs.
  showMessage({ ...options, onHide: presentPendingRetries });
  AccessibilityInfo.announceForAccessibility(options.message);
}

function runPendingRetries(): void {
  const retries = [...pendingRetries.values()];
  pendingRetries.clear();
  for (const retrySave of retries) retrySave();
}

function presentPendingRetries(): void {
  if (pendingRetries.size === 0) return;
  presentToast('retry', {
    message: 'That did not save.',
    action: { label: 'Retry', onPress: runPendingRetries },
    onDismiss: clearToasts,
    autoHide: false,
  });
}

export function showToast(message: string): void {
  presentToast('message', { message, duration: SHORT_DURATION_MS });
}

export function showErrorToast(message: string): void {
  presentToast('error', { message, duration: LONG_DURATION_MS });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  presentToast('undo', { message, action: { label: 'Undo', onPress: onUndo }, duration: LONG_DURATION_MS });
}

/** Hides the toast only if it is of `kind`. */
export function hideToast(kind: typeof latestToastKind): void {
  if (latestToastKind === kind) hideMessage();
}

/** Offers Retry until it is used, dismissed or cancelled. One Retry repeats every pending save. */
export function offerRetry(fieldKey: string, retrySave: () => void): void {
  pendingRetries.set(fieldKey, retrySave);
  presentPendingRetries();
}

/** Call after a newer save of the same field, which the retry would otherwise overwrite. */
export function cancelRetry(fieldKey: string): void {
  const wasLastRetry = pendingRetries.delete(fieldKey) && pendingRetries.size === 0;
  if (wasLastRetry) hideToast('retry');
}

/** Hides the toast and discards every pending retry. */
export function clearToasts(): void {
  pendingRetries.clear();
  hideMessage();
}
