import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * The iOS counterpart of `aria-live`, which only Android implements: VoiceOver reads `text` when it
 * appears or changes, unless its screen is covered by another.
 */
export function useAnnouncement(text) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!text || Platform.OS !== 'ios' || navigation?.isFocused() === false) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text, navigation]);
}
