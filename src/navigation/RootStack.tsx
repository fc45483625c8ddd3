import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { ActivityEditScreen } from '../screens/activities/edit/ActivityEditScreen';
import { LogActivitySheet } from '../screens/activities/log/LogActivitySheet';
import { DiaryEditScreen } from '../screens/diary/edit/DiaryEditScreen';
import { TrendsScreen } from '../screens/diary/trends/TrendsScreen';
import { DisclaimerInfoScreen, DisclaimerScreen } from '../screens/disclaimer/DisclaimerScreens';
import { ArticleScreen } from '../screens/media/ArticleScreen';
import { ImageViewerScreen } from '../screens/media/ImageViewerScreen';
import { MediaScreen } from '../screens/media/list/MediaScreen';
import { AudioPlayerScreen } from '../screens/media/player/AudioPlayerScreen';
import { QuotesScreen } from '../screens/quotes/QuotesScreen';
import { ResourcesScreen } from '../screens/resources/ResourcesScreen';
import { ResourceTopicScreen } from '../screens/resources/ResourceTopicScreen';
import { TestHistoryScreen } from '../screens/selfTest/history/TestHistoryScreen';
import { TestQuestionsScreen } from '../screens/selfTest/questions/TestQuestionsScreen';
import { NewResultScreen } from '../screens/selfTest/result/NewResultScreen';
import { SavedResultScreen } from '../screens/selfTest/result/SavedResultScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ThoughtScreen } from '../screens/thought/ThoughtScreen';
import { useDatabase } from '../store/DatabaseContext';
import { useMotionDuration } from '../theme/ThemeContext';
import type { StackParams } from '../types/navigation';
import { ModuleTabs } from './ModuleTabs';

const Stack = createNativeStackNavigator<StackParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 the back gesture spans the screen, and would capture the app's own swipes.
  fullScreenGestureEnabled: false,
};

// A route, not a Modal, because keyboard events are unreliable inside a Modal on Android.
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
};

export function RootStack(): ReactElement {
  const { store } = useDatabase();
  const animation = useMotionDuration() === 0 ? 'none' : 'default';
  // Not a selector: the store changes before a write settles, and the write may be rolled back.
  const [isAccepted, setIsAccepted] = useState(store.getState().settings.disclaimerAccepted);

  return (
    <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
      {isAccepted ? (
        <>
          <Stack.Screen name="Tabs" component={ModuleTabs} />
          <Stack.Screen name="DiaryEdit" component={DiaryEditScreen} />
          <Stack.Screen name="Trends" component={TrendsScreen} />
          <Stack.Screen name="TestQuestions" component={TestQuestionsScreen} />
          <Stack.Screen name="NewResult" component={NewResultScreen} />
          <Stack.Screen name="SavedResult" component={SavedResultScreen} />
          <Stack.Screen name="TestHistory" component={TestHistoryScreen} />
          <Stack.Screen name="ActivityEdit" component={ActivityEditScreen} />
          <Stack.Screen name="LogActivity" component={LogActivitySheet} options={SHEET_OPTIONS} />
          <Stack.Screen name="Thought" component={ThoughtScreen} />
          <Stack.Screen name="Quotes" component={QuotesScreen} />
          <Stack.Screen name="Media" component={MediaScreen} />
          <Stack.Screen name="AudioPlayer" component={AudioPlayerScreen} />
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
          <Stack.Screen name="Resources" component={ResourcesScreen} />
          <Stack.Screen name="ResourceTopic" component={ResourceTopicScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="DisclaimerInfo" component={DisclaimerInfoScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Disclaimer">
          {() => <DisclaimerScreen onAccepted={() => setIsAccepted(true)} />}
        </Stack.Screen>
      )}
    </Stack.Navigator>
  );
}
