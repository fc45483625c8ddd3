import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCrisisRegions } from '../../hooks/useCrisisRegions';
import { useOpenLink } from '../../hooks/useOpenLink';
import { SPACE } from '../../theme/metrics';
import { createStylesHook, usePalette } from '../../theme/ThemeContext';
import { Heading } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { CountryPicker } from './CountryPicker';
import { RegionNumbers } from './RegionNumbers';

const DIRECTORY_HOST = 'findahelpline.com';

export function HelpBlock({
  startsWithCountryPicker = false,
}: {
  startsWithCountryPicker?: boolean;
}): ReactElement {
  const styles = useStyles();
  const color = usePalette().tones.help.foreground;
  const regions = useCrisisRegions();
  const openLink = useOpenLink();
  const [isPickerOpen, setIsPickerOpen] = useState(startsWithCountryPicker);

  return (
    <Card style={styles.card}>
      <View style={layoutStyles.row}>
        <Icon name="lifebuoy" size={24} color={color} />
        <Heading color={color} style={layoutStyles.shrink}>
          Get help now
        </Heading>
      </View>
      {isPickerOpen ? (
        <CountryPicker onDone={() => setIsPickerOpen(false)} />
      ) : (
        regions.map((region, index) => (
          <View key={region.code} style={index > 0 && styles.furtherRegion}>
            <RegionNumbers region={region} />
          </View>
        ))
      )}
      <View style={[layoutStyles.splitRow, styles.links]}>
        <Button
          label={isPickerOpen ? 'Show the numbers' : 'Change country'}
          variant="text"
          tone="help"
          isCompact
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
        <Button
          role="link"
          label={DIRECTORY_HOST}
          spokenLabel={`More helplines at ${DIRECTORY_HOST}`}
          trailingIcon="open-in-new"
          variant="text"
          tone="help"
          isCompact
          onPress={() => openLink(`https://${DIRECTORY_HOST}`)}
        />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  card: { gap: SPACE.xs, paddingBottom: SPACE.xs, backgroundColor: palette.tones.help.tint },
  furtherRegion: {
    marginTop: SPACE.sm,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: palette.tones.help.foreground,
  },
  links: { marginHorizontal: -SPACE.md, columnGap: 0 },
}));
