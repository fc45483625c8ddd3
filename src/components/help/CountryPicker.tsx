import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { searchCrisisRegions, UNLISTED_COUNTRY_CODE } from '../../content/crisisRegions';
import { useCrisisCountry } from '../../contexts/CrisisCountryContext';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { SearchField } from '../common/SearchField';
import { Touchable } from '../common/Touchable';

const DEVICE_OPTION = { code: null, country: 'Use this device’s region' };
const UNLISTED_OPTION = { code: UNLISTED_COUNTRY_CODE, country: 'My country isn’t listed' };

export function CountryPicker({ onDone }: { onDone(): void }): ReactElement {
  const styles = useStyles();
  const { countryCode, selectCountry } = useCrisisCountry();
  // A tall, fixed list keeps the search field in the upper half of a sheet, clear of the keyboard.
  const listHeight = useWindowDimensions().height / 2;
  const [query, setQuery] = useState('');
  const matches = [...searchCrisisRegions(query), UNLISTED_OPTION];
  const options = query === '' ? [DEVICE_OPTION, ...matches] : matches;

  function handleSelect(code: string | null): void {
    selectCountry(code);
    onDone();
  }

  return (
    <View style={styles.picker}>
      <SearchField label="Search countries" value={query} onChangeText={setQuery} />
      {/* A FlatList cannot nest inside the screen's ScrollView. */}
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={[styles.list, { height: listHeight }]}
      >
        {options.map(({ code, country }) => (
          <Touchable key={country} onPress={() => handleSelect(code)} style={styles.option}>
            <AppText style={layoutStyles.fill}>{country}</AppText>
            {code === countryCode && <Icon name="check" />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  picker: { gap: SPACE.sm, marginTop: SPACE.sm },
  list: {
    borderRadius: RADIUS.field,
    backgroundColor: palette.card,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.lg,
  },
}));
