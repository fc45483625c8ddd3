import { type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

/** Makes screen readers speak changes to its content. `text` is that content, for iOS. */
export function LiveRegion({ text, ...viewProps }: ViewProps & { text: string }): ReactElement {
  const previousText = useRef(text);
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && text !== previousText.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousText.current = text;
  }, [text]);
  return <View {...viewProps} aria-live="polite" collapsable={false} />;
}
