import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { AppText, Heading } from './AppText';
import { IconDisc, type TonedIcon } from './IconDisc';

type Props = PropsWithChildren<TonedIcon & { title: string; message: string }>;

export function EmptyState({ icon, tone, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} tone={tone} size={80} />
      <View style={styles.text}>
        <Heading preset="title" isCentered>
          {title}
        </Heading>
        <AppText isSecondary isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.xxl },
  text: { gap: SPACE.sm, width: '100%', maxWidth: 400 },
});
