import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { isRightToLeft } from '../../domain/text';
import { usePalette } from '../../theme/ThemeContext';
import { MAX_FONT_SCALE, TEXT_PRESETS, type TextPreset } from '../../theme/typography';

interface Props extends TextProps {
  children: ReactNode;
  preset?: TextPreset;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
}

export function AppText({
  preset = 'body',
  color,
  isSecondary = false,
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  const textColor = color ?? (isSecondary ? palette.secondaryText : palette.text);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[presetStyles[preset], { color: textColor }, isCentered && styles.centered, style]}
    />
  );
}

export function Heading({ preset = 'heading', ...textProps }: Props): ReactElement {
  return <AppText role="heading" preset={preset} {...textProps} />;
}

/** Phones align text by the app's language, so right-to-left user text needs explicit styles. */
export function getDirectionStyle(text: string): TextStyle | undefined {
  return isRightToLeft(text) ? styles.rightToLeft : undefined;
}

const presetStyles = StyleSheet.create(TEXT_PRESETS);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
