import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { createStylesHook, usePalette } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface PillOption<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly PillOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function PillSwitch<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            // Equal widths at normal text sizes; a wider label wraps the row instead of clipping.
            style={[styles.option, { minWidth: `${96 / options.length}%` }]}
          >
            {/* Android loses the border radius of a flattened view that later gains a colour. */}
            <View collapsable={false} style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText preset="label" color={isSelected ? palette.onAccent : palette.secondaryText}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.button,
    backgroundColor: palette.sunken,
  },
  option: { flexGrow: 1, padding: SPACE.xs, borderRadius: RADIUS.button },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE - 2 * SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.button - SPACE.xs,
  },
  selectedPill: { backgroundColor: palette.accent },
}));
