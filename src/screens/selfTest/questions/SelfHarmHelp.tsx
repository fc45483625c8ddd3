import { type ReactElement, type RefObject, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { DoubleTapGuard } from '../../../components/common/DoubleTapGuard';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { HelpBlock } from '../../../components/help/HelpBlock';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useMotionDuration } from '../../../theme/ThemeContext';

const MESSAGE = 'Thank you for saying so. You don’t have to be alone with these thoughts.';

/** Scrolls itself into view once, because it appears below the fold on most phones. */
export function SelfHarmHelp({
  scrollRef,
}: {
  scrollRef: RefObject<ScrollView | null>;
}): ReactElement {
  const animated = useMotionDuration() > 0;
  const visibleAnswersHeight = useWindowDimensions().height / 5;
  const hasScrolled = useRef(false);
  useAnnouncement(MESSAGE);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - visibleAnswersHeight, animated });
    }
  }

  return (
    <View style={layoutStyles.stack} onLayout={handleLayout}>
      <AppText role="alert">{MESSAGE}</AppText>
      <HelpBlock />
      <DoubleTapGuard />
    </View>
  );
}
