import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createStylesHook, usePalette } from '../../theme/ThemeContext';
import { MAX_FONT_SCALE, TEXT_PRESETS } from '../../theme/typography';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { layoutStyles } from './layoutStyles';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Omits the outline, for a field that fills its own card. */
  isBorderless?: boolean;
}

/** A TextInput with the theme's font and colours, and no frame. */
export function ThemedTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      autoComplete="off"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.secondaryText}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}

export function TextField({
  label,
  error,
  isBorderless = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={layoutStyles.tightStack}>
      <AppText preset={isBorderless ? 'heading' : 'strong'} aria-hidden>
        {label}
      </AppText>
      <ThemedTextInput
        aria-label={label}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          !isBorderless && styles.outlined,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  // iOS misaligns a single-line input that has a line height.
  input: {
    fontFamily: TEXT_PRESETS.body.fontFamily,
    fontSize: TEXT_PRESETS.body.fontSize,
    color: palette.text,
    padding: 0,
  },
  multiline: { lineHeight: TEXT_PRESETS.body.lineHeight, textAlignVertical: 'top' },
  outlined: {
    minHeight: 50,
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.field,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.tones.danger.foreground },
}));
