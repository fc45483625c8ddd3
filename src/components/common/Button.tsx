import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { LIGHT_PALETTE, type Palette, type ToneName } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'tonal' | 'text' | 'onGradient';

interface Props {
  label: string;
  onPress(): void;
  /** Replaces `label` as the accessible name. It must contain `label`. */
  spokenLabel?: string;
  role?: 'button' | 'link';
  variant?: Variant;
  tone?: ToneName;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getColors(
  palette: Palette,
  variant: Variant,
  tone: ToneName,
): { backgroundColor?: string; color: string } {
  const { foreground, tint } = palette.tones[tone];
  switch (variant) {
    case 'filled':
      return { backgroundColor: foreground, color: palette.onAccent };
    case 'tonal':
      return { backgroundColor: tint, color: foreground };
    case 'text':
      return { color: foreground };
    case 'onGradient':
      return { backgroundColor: LIGHT_PALETTE.card, color: LIGHT_PALETTE.accent };
  }
}

// Paper's Button truncates its label to one line, which cuts text at large font sizes.
export function Button({
  label,
  onPress,
  spokenLabel,
  role,
  variant = 'filled',
  tone = 'accent',
  icon,
  trailingIcon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactElement {
  const { backgroundColor, color } = getColors(usePalette(), variant, tone);
  const iconSize = isCompact ? 18 : 20;
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}

      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <AppText
        preset={isCompact ? 'label' : 'strong'}
        color={color}
        isCentered
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  compact: {
    gap: SPACE.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.4 },
});
