import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { APP_NAME } from '../../content/appInfo';
import { SPACE } from '../../theme/metrics';
import { AppText, Heading } from './AppText';
import { Logo } from './Brand';

export function AppIdentity({ subtitle }: { subtitle: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Logo size={80} />
      <Heading preset="display">{APP_NAME}</Heading>
      <AppText isSecondary isCentered>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
});
