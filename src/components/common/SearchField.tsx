import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ThemedTextInput } from './TextField';

interface Props {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  onFocus?(): void;
}

export function SearchField({ label, value, onChangeText, onFocus }: Props): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="magnify" size={20} />
      <ThemedTextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          tone="neutral"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACE.sm },
}));
