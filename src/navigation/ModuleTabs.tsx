import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ActivitiesScreen } from '../screens/activities/list/ActivitiesScreen';
import { DiaryScreen } from '../screens/diary/list/DiaryScreen';
import { ExploreScreen } from '../screens/explore/ExploreScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { TestIntroScreen } from '../screens/selfTest/TestIntroScreen';
import type { TabParams } from '../types/navigation';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function ModuleTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Diary" component={DiaryScreen} />
      <Tabs.Screen name="Test" component={TestIntroScreen} />
      <Tabs.Screen name="Activities" component={ActivitiesScreen} />
      <Tabs.Screen name="Explore" component={ExploreScreen} />
    </Tabs.Navigator>
  );
}
