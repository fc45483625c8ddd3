import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import type { ToneName } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeContext';
import { AppText } from './AppText';

interface Props {
  label: string;
  tone?: ToneName;
  preset?: 'small' | 'label';
}

export function Badge({ label, tone = 'neutral', preset = 'small' }: Props): ReactElement {
  const { foreground, tint } = usePalette().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <AppText preset={preset} color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
});
