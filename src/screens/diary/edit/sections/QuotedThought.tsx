import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { IconButton } from '../../../../components/common/IconButton';
import { THOUGHTS } from '../../../../content/thoughtList';
import { findById } from '../../../../domain/collections';
import { RADIUS, SPACE } from '../../../../theme/metrics';
import { createStylesHook, usePalette } from '../../../../theme/ThemeContext';

interface Props {
  thoughtId: string | null;
  onRemove(): void;
}

export function QuotedThought({ thoughtId, onRemove }: Props): ReactElement | null {
  const styles = useStyles();
  const palette = usePalette();
  const thought = findById(THOUGHTS, thoughtId);
  if (!thought) {
    return null;
  }
  return (
    <View style={styles.quote}>
      <Icon name="format-quote-open" color={palette.accent} />
      <AppText style={styles.text}>{thought.text}</AppText>
      <IconButton icon="close" label="Remove quote" tone="neutral" onPress={onRemove} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: palette.tones.accent.tint,
  },
  text: { flex: 1, paddingVertical: SPACE.md, paddingLeft: SPACE.sm },
}));
