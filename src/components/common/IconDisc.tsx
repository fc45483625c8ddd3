import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import type { ToneName } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeContext';
import { Icon, type IconName } from './Icon';

export interface TonedIcon {
  icon: IconName;
  tone: ToneName;
}

export function IconDisc({ icon, tone, size = 40 }: TonedIcon & { size?: number }): ReactElement {
  const { foreground, tint } = usePalette().tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
