import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Long enough that a figure is read once the typing pauses. */
const PAUSE_MS = 700;

/** Has VoiceOver read a changed text. Android and the web do that for any live region. */
export function useAnnouncement(text: string) {
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
