import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Long enough that a figure is read once the typing pauses. */
const PAUSE_MS = 700;

/** Has a phone's screen reader say a changed text. A browser does that for any live region. */
export function useAnnouncement(text: string) {
  useEffect(() => {
    if (Platform.OS === 'web' || !text) return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
