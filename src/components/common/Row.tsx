import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc, type TonedIcon } from './IconDisc';
import { layoutStyles } from './layoutStyles';

interface Props extends TonedIcon {
  title: string;
  subtitle: string;
  onPress?(): void;
  /** Shown after the text, inside the pressable area. */
  badge?: ReactNode;
  /** A separate control. It sits beside the pressable area, because controls must not nest. */
  accessory?: ReactNode;
  /** Set only on a row that expands content below it. */
  isExpanded?: boolean;
  isDimmed?: boolean;
  /** Replaces the chevron with an activity indicator. */
  isBusy?: boolean;
}

function getChevronIcon(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) {
    return 'chevron-right';
  }
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

export function Row({
  icon,
  tone,
  title,
  subtitle,
  onPress,
  badge,
  accessory,
  isExpanded,
  isDimmed,
  isBusy,
}: Props): ReactElement {
  const palette = usePalette();
  const titleColor = tone === 'danger' ? palette.tones.danger.foreground : undefined;
  const hasAccessory = Boolean(accessory);
  const itemStyle = [styles.item, hasAccessory && styles.itemBeforeAccessory];
  const renderDisc = (): ReactNode => <IconDisc icon={icon} tone={tone} />;
  const renderIndicator = (): ReactNode =>
    isBusy ? (
      <ActivityIndicator aria-hidden color={palette.accent} />
    ) : (
      !hasAccessory && <Icon name={getChevronIcon(isExpanded)} />
    );
  const renderText = (): ReactNode => (
    <View style={[layoutStyles.splitRow, styles.text]}>
      <View style={layoutStyles.shrink}>
        <AppText preset="strong" color={titleColor} isSecondary={isDimmed}>
          {title}
        </AppText>
        <AppText preset="caption" isSecondary>
          {subtitle}
        </AppText>
      </View>
      {badge}
    </View>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <List.Item
          role="button"
          aria-expanded={isExpanded}
          aria-busy={isBusy}
          onPress={onPress}
          left={renderDisc}
          title={renderText}
          right={renderIndicator}
          style={itemStyle}
          containerStyle={styles.itemContainer}
          contentStyle={styles.itemContent}
          borderless
        />
      ) : (
        // Screen readers announce a List.Item without `onPress` as a disabled control.
        <View accessible style={[itemStyle, styles.row]}>
          {renderDisc()}
          <View style={styles.itemContent}>{renderText()}</View>
        </View>
      )}
      {hasAccessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  item: {
    flex: 1,
    paddingVertical: SPACE.lg,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.lg,
    borderRadius: RADIUS.card,
  },
  itemBeforeAccessory: { paddingRight: SPACE.xs },
  itemContainer: { alignItems: 'center', marginVertical: 0 },
  itemContent: { flex: 1, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  text: { rowGap: SPACE.xs },
  accessory: { marginRight: SPACE.md },
});
