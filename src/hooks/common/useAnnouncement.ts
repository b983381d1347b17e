import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes on the focused screen. */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);
  const isScreenFocused = useEffectEvent(() => navigation?.isFocused() ?? true);

  useEffect(() => {
    if (message && isScreenFocused()) {
      // Without `queue`, VoiceOver would speak only the last of several errors in one form.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
