import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type Route, useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useColumnPadding } from '../hooks/useLayout';
import { RADIUS, SPACE } from '../theme/metrics';
import { createStylesHook, usePalette } from '../theme/ThemeContext';
import type { TabParams } from '../types/navigation';

const TAB_ICONS: Record<keyof TabParams, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Diary: { active: 'notebook', inactive: 'notebook-outline' },
  Test: { active: 'clipboard-check', inactive: 'clipboard-check-outline' },
  Activities: { active: 'sprout', inactive: 'sprout-outline' },
  Explore: { active: 'compass', inactive: 'compass-outline' },
};

/**
 * Replaces the default bar, whose fixed height clips large text. The window is edge to edge and
 * never resized, so an open keyboard covers the bar.
 */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const isFocused = useIsFocused();
  const columnPadding = useColumnPadding('wide');

  function selectTab(route: Route<string>): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="navigation" style={[styles.bar, columnPadding, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          const icons = TAB_ICONS[route.name as keyof TabParams];
          const color = isActive ? palette.accent : palette.secondaryText;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isActive}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <View style={styles.tabContent}>
                <Icon name={isActive ? icons.active : icons.inactive} size={26} color={color} />
                <AppText preset="small" color={color}>
                  {route.name}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      {isFocused && <DoubleTapGuard />}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: { backgroundColor: palette.card, boxShadow: palette.barShadow },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.lg },
  tab: { flexGrow: 1, paddingVertical: SPACE.sm, borderRadius: RADIUS.button },
  tabContent: { alignItems: 'center', gap: SPACE.xs, minWidth: 58 },
}));
