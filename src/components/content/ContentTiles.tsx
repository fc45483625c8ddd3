import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/numbers';
import { useAppSelector } from '../../store/selectors';
import { Grid } from '../common/Grid';
import { ModuleTile } from '../common/ModuleTile';

/** The tiles of the four modules that hold bundled content. */
export function ContentTiles(): ReactElement {
  const navigation = useNavigation();
  const quoteCount = useAppSelector(
    state => state.favourites.filter(favourite => favourite.kind === 'quote').length,
  );
  return (
    <Grid>
      <ModuleTile
        icon="play-circle-outline"
        tone="violet"
        title="Media"
        subtitle="Watch, listen, read"
        onPress={() => navigation.navigate('Media')}
      />
      <ModuleTile
        icon="format-quote-close"
        tone="gold"
        title="Quotes"
        subtitle={quoteCount > 0 ? formatCount(quoteCount, 'favourite') : 'Words to hold on to'}
        onPress={() => navigation.navigate('Quotes')}
      />
      <ModuleTile
        icon="weather-sunset-up"
        tone="violet"
        title="Thought of the Day"
        subtitle="And the past week"
        onPress={() => navigation.navigate('Thought')}
      />
      <ModuleTile
        icon="book-open-outline"
        tone="teal"
        title="Resources"
        subtitle="Learn and find help"
        onPress={() => navigation.navigate('Resources')}
      />
    </Grid>
  );
}
