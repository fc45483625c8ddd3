import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
import { SPACE } from '../../../theme/metrics';

/** A card with a row at its top, and optional content at its bottom. */
export function SummaryCard({
  children,
  ...rowProps
}: PropsWithChildren<ComponentProps<typeof Row>>): ReactElement {
  return (
    <Card isFlush style={styles.card}>
      <Row {...rowProps} />
      {children && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  content: { padding: SPACE.lg, paddingTop: 0 },
});
