import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatInteger } from '../../domain/numbers';
import { countCodePoints, exceedsLength, MAX_INPUT_LENGTH } from '../../domain/text';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'error' | 'maxLength'> {
  value: string;
  onChangeText(text: string): void;
  /** The most code points that can be saved. Longer text is retained and flagged. */
  limit: number;
  /** Shown opposite the counter. */
  status?: ReactNode;
}

const INPUT_REFUSED_MESSAGE = `That would pass ${formatInteger(MAX_INPUT_LENGTH)} characters, so it wasn’t added.`;

function formatExcessMessage(excessCount: number): string | null {
  return excessCount > 0
    ? `${formatCount(excessCount, 'character')} over the limit. Shorten it to save.`
    : null;
}

// TextInput's `maxLength` counts UTF-16 units and truncates a paste silently, so it is not used.
export function CountedTextField({
  value,
  onChangeText,
  limit,
  status,
  ...fieldProps
}: Props): ReactElement {
  const [isInputRefused, setIsInputRefused] = useState(false);
  const codePointCount = countCodePoints(value);

  function handleChangeText(text: string): void {
    const isRefused = text.length > value.length && exceedsLength(text, MAX_INPUT_LENGTH);
    setIsInputRefused(isRefused);
    if (!isRefused) {
      onChangeText(text);
    }
  }

  return (
    <View style={layoutStyles.tightStack}>
      <TextField
        {...fieldProps}
        multiline
        // iOS keeps the caret above the keyboard only if the enclosing view does the scrolling.
        scrollEnabled={false}
        value={value}
        onChangeText={handleChangeText}
        error={isInputRefused ? INPUT_REFUSED_MESSAGE : formatExcessMessage(codePointCount - limit)}
      />
      <View style={layoutStyles.splitRow}>
        {status}
        <AppText preset="caption" isSecondary style={styles.counter}>
          {`${formatInteger(codePointCount)} / ${formatInteger(limit)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { marginLeft: 'auto' },
});
