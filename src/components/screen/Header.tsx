import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnPadding } from '../../hooks/useLayout';
import { type ContentWidth, RADIUS, SPACE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { AppText, Heading } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { HelpButton } from '../help/HelpSheet';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** The icon of a tab's root screen. Without it, the header shows a back button. */
  icon?: ReactNode;
  /** An icon button after "Get help". */
  action?: ReactNode;
}

// Below these window widths the title and the buttons fit on one line only in the compact layout.
const COMPACT_BREAKPOINT = 350;
const COMPACT_BREAKPOINT_WITH_ACTION = 385;

function BackButton(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.backButton}>
      <IconButton icon="arrow-left" label="Go back" onPress={navigation.goBack} />
    </View>
  );
}

export function Header({
  title,
  subtitle,
  icon,
  action,
  contentWidth,
}: HeaderProps & { contentWidth?: ContentWidth }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const columnPadding = useColumnPadding(contentWidth);
  const isCompact = width < COMPACT_BREAKPOINT;
  const hasRoomForIcon = !action || width >= COMPACT_BREAKPOINT_WITH_ACTION;

  return (
    <View role="banner" style={[styles.header, columnPadding, { paddingTop: top + SPACE.md }]}>
      <View style={styles.titleGroup}>
        {icon ? hasRoomForIcon && icon : <BackButton />}
        <View style={layoutStyles.shrink}>
          <Heading preset={isCompact ? 'heading' : 'title'}>{title}</Heading>
          {subtitle !== undefined && (
            <AppText preset="caption" isSecondary>
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <HelpButton hasIcon={!isCompact} />
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingBottom: SPACE.md,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
  titleGroup: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 48,
  },
  // The negative margins align the glyphs, not their touch targets, with the content column.
  backButton: { marginHorizontal: -10 },
  action: { marginRight: -10 },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
}));
