import { type ReactElement, useState } from 'react';
import { PillSwitch } from '../../components/common/PillSwitch';
import { Screen } from '../../components/screen/Screen';
import { countDaysBetween, EARLIEST_DAY } from '../../domain/time';
import { useToday } from '../../hooks/useClock';
import { FavouriteQuotes } from './FavouriteQuotes';
import { QuoteBrowser } from './QuoteBrowser';

const TAB_OPTIONS = [
  { value: 'browse', label: 'Browse' },
  { value: 'favourites', label: 'Favourites' },
] as const;

export function QuotesScreen(): ReactElement {
  const [tab, setTab] = useState<(typeof TAB_OPTIONS)[number]['value']>('browse');
  // Starts on a different quote each day.
  const [quoteIndex, setQuoteIndex] = useState(countDaysBetween(EARLIEST_DAY, useToday()));
  return (
    <Screen header={{ title: 'Quotes' }}>
      <PillSwitch label="Quotes" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {tab === 'browse' ? (
        <QuoteBrowser
          quoteIndex={quoteIndex}
          onMove={offset => setQuoteIndex(index => index + offset)}
        />
      ) : (
        <FavouriteQuotes onBrowse={() => setTab('browse')} />
      )}
    </Screen>
  );
}
