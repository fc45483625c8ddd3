import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  const color = usePalette().tones.danger.foreground;

  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View style={layoutStyles.row}>
      <Icon name="alert-circle-outline" size={18} color={color} />
      <AppText role="alert" preset="label" color={color} style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}
