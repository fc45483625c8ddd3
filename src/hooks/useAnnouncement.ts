import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks each new `message`. VoiceOver and TalkBack do not announce the alert role by themselves. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
