import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from '../../../components/common/AppText';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { SPACE } from '../../../theme/metrics';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={layoutStyles.tightStack}>
      <Heading preset="caption" isSecondary style={styles.title}>
        {title}
      </Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: SPACE.xs,
    marginLeft: SPACE.xs,
    textTransform: 'uppercase',
    letterSpacing: 0.4,
  },
});
