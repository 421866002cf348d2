import { AppState } from 'react-native';

export function waitForPaint(): Promise<void> {
  // No frame is rendered in the background, so waiting there would never end.
  if (AppState.currentState !== 'active') return Promise.resolve();
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
