import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `text` aloud whenever it changes. Live regions and the alert role are silent on iOS. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
