import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import type { ToneName } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeContext';
import type { IconName } from './Icon';

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: keyof typeof DIAMETERS;
  tone?: ToneName;
  isDisabled?: boolean;
}

const DIAMETERS = { plain: MIN_TARGET_SIZE, tonal: 52, filled: 72 };

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'accent',
  isDisabled,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const { foreground, tint } = palette.tones[tone];
  const containerColors = { plain: undefined, tonal: tint, filled: foreground };
  const diameter = DIAMETERS[variant];
  return (
    <PaperIconButton
      icon={icon}
      accessibilityLabel={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      size={Math.round(diameter * 0.54)}
      iconColor={variant === 'filled' ? palette.onAccent : foreground}
      containerColor={containerColors[variant]}
      style={[styles.button, { width: diameter, height: diameter }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { margin: 0, borderRadius: RADIUS.pill },
});
