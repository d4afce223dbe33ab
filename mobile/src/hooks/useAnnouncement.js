import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say a text when it has changed, as soon as it `isDue`. */
export function useAnnouncement(text, isDue = true) {
  const [announced, setAnnounced] = useState(null);
  if (isDue && announced !== text) setAnnounced(text);
  useEffect(() => {
    if (announced) AccessibilityInfo.announceForAccessibility(announced);
  }, [announced]);
}
