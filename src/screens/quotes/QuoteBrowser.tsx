import type { ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/common/AppText';
import { GradientView } from '../../components/common/Brand';
import { FavouriteButton } from '../../components/common/FavouriteButton';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { layoutStyles } from '../../components/common/layoutStyles';
import { LiveRegion } from '../../components/common/LiveRegion';
import { Touchable } from '../../components/common/Touchable';
import { QUOTES } from '../../content/quoteList';
import { getCyclicItem } from '../../domain/collections';
import { toRandomOffset } from '../../domain/content/quote';
import { useSwipe } from '../../hooks/useSwipe';
import { RADIUS, SPACE } from '../../theme/metrics';
import { FIXED_COLORS } from '../../theme/palette';
import type { TextPreset } from '../../theme/typography';
import { ShareQuoteButton } from './ShareQuoteButton';

interface Props {
  /** Any integer. It wraps around the list. */
  quoteIndex: number;
  onMove(offset: number): void;
}

const TEXT_COLOR = FIXED_COLORS.onGradient;

const TALL_WINDOW_MIN_HEIGHT = 700;

/** Long quotes and verse take a smaller preset, so that they fit without scrolling. */
function getTextPreset(text: string, isTallWindow: boolean): TextPreset {
  if (text.length > 150 || text.includes('\n')) {
    return isTallWindow ? 'title' : 'heading';
  }
  return isTallWindow || text.length <= 80 ? 'display' : 'title';
}

export function QuoteBrowser({ quoteIndex, onMove }: Props): ReactElement {
  const quote = getCyclicItem(QUOTES, quoteIndex);
  const preset = getTextPreset(quote.text, useWindowDimensions().height >= TALL_WINDOW_MIN_HEIGHT);
  const showRandom = (): void => onMove(toRandomOffset(QUOTES.length, Math.random()));
  const { gesture, translateX } = useSwipe(direction => onMove(direction === 'left' ? 1 : -1));

  return (
    <>
      <LiveRegion text={`${quote.text} ${quote.author}`} style={layoutStyles.grow}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <Animated.View style={[layoutStyles.grow, { transform: [{ translateX }] }]}>
            <GradientView watermarkSize={320} style={styles.card}>
              <Touchable
                testID="quote-card"
                accessibilityHint="Shows a random quote"
                onPress={showRandom}
                style={styles.content}
              >
                <Icon name="format-quote-open" size={48} color={TEXT_COLOR} />
                <AppText testID="quote-text" preset={preset} color={TEXT_COLOR}>
                  {quote.text}
                </AppText>
                <AppText preset="strong" color={TEXT_COLOR} style={styles.author}>
                  {quote.author}
                </AppText>
                <AppText preset="caption" color={TEXT_COLOR}>
                  {quote.work}
                </AppText>
              </Touchable>
            </GradientView>
          </Animated.View>
        </GestureDetector>
      </LiveRegion>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label="Previous quote"
          variant="tonal"
          onPress={() => onMove(-1)}
        />
        <FavouriteButton kind="quote" refId={quote.id} />
        <IconButton
          icon="shuffle-variant"
          label="Random quote"
          variant="tonal"
          onPress={showRandom}
        />
        <ShareQuoteButton quote={quote} variant="tonal" />
        <IconButton
          icon="chevron-right"
          label="Next quote"
          variant="tonal"
          onPress={() => onMove(1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADIUS.dialog },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: '6%',
    paddingVertical: SPACE.md,
  },
  author: { marginTop: SPACE.md },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    marginTop: SPACE.xs,
  },
});
