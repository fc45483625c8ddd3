import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { layoutStyles } from '../../../../components/common/layoutStyles';
import { Touchable } from '../../../../components/common/Touchable';
import { formatEntryCount } from '../../../../domain/diary/entry';
import type { DiaryFilter } from '../../../../domain/diary/filter';
import { formatAverage, formatInteger } from '../../../../domain/numbers';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../../../theme/metrics';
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
      style={[layoutStyles.row, styles.row]}
    >
      <View style={[layoutStyles.row, styles.label]}>
        {icon}
        <AppText>{label}</AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * entryCount) / maxCount}%`, backgroundColor: color },
          ]}
        />
      </View>
      <AppText preset="caption" isSecondary style={styles.value}>
        {`${formatInteger(entryCount)}${averageText && ` · ${averageText}`}`}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.field,
  },
  label: { minWidth: 92 },
  track: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: palette.sunken },
  bar: { height: 10, borderRadius: RADIUS.pill },
  value: { minWidth: 56, textAlign: 'right' },
}));
