import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { layoutStyles } from '../../../../components/common/layoutStyles';
import { Touchable } from '../../../../components/common/Touchable';
import { formatEntryCount } from '../../../../domain/diary/entry';
import type { DiaryFilter } from '../../../../domain/diary/filter';
import { formatAverage, formatInteger } from '../../../../domain/numbers';
import { RADIUS, SPACE } from '../../../../theme/metrics';
import { createStylesHook } from '../../../../theme/ThemeContext';
import { useOpenDiaryList } from '../../useOpenDiaryList';

export interface Frequency {
  label: string;
  icon?: ReactElement;
  entryCount: number;
  average: number | null;
  color: string;
  /** The diary filter that a press applies. */
  criteria: Partial<DiaryFilter>;
}

export function FrequencyBar({
  frequency,
  maxCount,
}: {
  frequency: Frequency;
  maxCount: number;
}): ReactElement {
  const styles = useStyles();
  const openDiaryList = useOpenDiaryList();
  const { label, icon, entryCount, average, color, criteria } = frequency;
  const averageText = average === null ? '' : formatAverage(average);

  return (
    <Touchable
      aria-label={`${label}, ${formatEntryCount(entryCount)}${averageText && `, average mood ${averageText}`}`}
      onPress={() => openDiaryList(criteria)}
      style={styles.row}
    >
      <View style={layoutStyles.row}>
        {icon}
        <AppText style={layoutStyles.fill}>{label}</AppText>
        <AppText preset="caption" isSecondary>
          {`${formatInteger(entryCount)}${averageText && ` · ${averageText}`}`}
        </AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * entryCount) / maxCount}%`, backgroundColor: color },
          ]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  // The bar has its own line, so that every track is equally long at any text size.
  row: {
    gap: 2,
    marginHorizontal: -SPACE.sm,
    padding: SPACE.sm,
    paddingTop: 2,
    borderRadius: RADIUS.field,
  },
  track: { borderRadius: RADIUS.pill, backgroundColor: palette.sunken },
  bar: { height: SPACE.sm, borderRadius: RADIUS.pill },
}));
