import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has the screen reader speak `text` when it appears or changes on the focused screen.
 * iOS has no live regions, and the role `alert` announces nothing on either platform.
 */
export function useAnnouncement(text) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (text && isFocused) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, isFocused]);
}
