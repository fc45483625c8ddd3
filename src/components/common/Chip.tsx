import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TARGET_SIZE, SPACE } from '../../theme/metrics';
import type { ToneName } from '../../theme/palette';
import { createStylesHook, usePalette } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

interface ContentProps {
  label: string;
  icon?: IconName;
  tone?: ToneName;
  isSelected?: boolean;
}

interface Props extends ContentProps {
  role: 'button' | 'checkbox' | 'radio' | 'tab';
  onPress(): void;
  /** Replaces `label` as the accessible name. It must contain `label`. */
  spokenLabel?: string;
  isExpanded?: boolean;
}

/** A chip's appearance, for a parent that handles presses itself. */
export function ChipContent({
  label,
  icon,
  tone = 'accent',
  isSelected,
}: ContentProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { foreground, tint } = palette.tones[tone];
  const color = isSelected ? foreground : palette.text;
  return (
    <View
      style={[styles.content, isSelected && { backgroundColor: tint, borderColor: foreground }]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText preset="label" color={color} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

export function Chip({ role, onPress, spokenLabel, isExpanded, ...content }: Props): ReactElement {
  const styles = useStyles();
  const isCheckable = role === 'checkbox' || role === 'radio';
  const checkIcon = isCheckable && content.isSelected ? 'check' : undefined;
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? content.label}
      aria-checked={isCheckable ? content.isSelected : undefined}
      aria-selected={role === 'tab' ? content.isSelected : undefined}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.chip}
    >
      <ChipContent {...content} icon={checkIcon ?? content.icon} />
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  chip: { maxWidth: '100%', borderRadius: MIN_TARGET_SIZE / 2 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.md,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
}));
