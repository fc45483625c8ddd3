import { memo, type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { FavouriteButton } from '../../components/common/FavouriteButton';
import { layoutStyles } from '../../components/common/layoutStyles';
import { QUOTES } from '../../content/quoteList';
import { findById } from '../../domain/collections';
import type { Quote } from '../../domain/content/quote';
import { selectFavouritesNewestFirst, useAppSelector } from '../../store/selectors';
import { ShareQuoteButton } from './ShareQuoteButton';

const INITIAL_RENDER_COUNT = 6;

function QuoteListItem({ quote }: { quote: Quote }): ReactElement {
  return (
    <Card testID="favourite-quote">
      <AppText preset="heading">{quote.text}</AppText>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <AppText preset="label">{quote.author}</AppText>
          <AppText preset="caption" isSecondary>
            {quote.work}
          </AppText>
        </View>
        <ShareQuoteButton quote={quote} />
        <FavouriteButton kind="quote" refId={quote.id} itemTitle={quote.author} />
      </View>
    </Card>
  );
}

const QuoteCard = memo(QuoteListItem);

export function FavouriteQuotes({ onBrowse }: { onBrowse(): void }): ReactElement {
  // The first screenful renders at once, and the rest in an interruptible background render.
  const renderCount = useDeferredValue(QUOTES.length, INITIAL_RENDER_COUNT);
  const quotes = useAppSelector(selectFavouritesNewestFirst)
    .filter(favourite => favourite.kind === 'quote')
    .flatMap(favourite => findById(QUOTES, favourite.refId) ?? []);

  if (quotes.length === 0) {
    return (
      <EmptyState
        icon="heart-outline"
        tone="help"
        title="No favourites yet"
        message="Tap the heart under a quote to keep it here."
      >
        <Button label="Browse quotes" onPress={onBrowse} />
      </EmptyState>
    );
  }
  return (
    <>
      {quotes.slice(0, renderCount).map(quote => (
        <QuoteCard key={quote.id} quote={quote} />
      ))}
    </>
  );
}
