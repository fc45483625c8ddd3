import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntryPresets } from '../domain/diary/entryForm';

export type TabParams = {
  Home: undefined;
  Diary: undefined;
  Test: undefined;
  Activities: undefined;
  Explore: undefined;
};

// Route parameters hold ids and numbers only, never user text.
export type StackParams = {
  Disclaimer: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `id` names an entry or a draft. Without it, the screen starts a new entry. */
  DiaryEdit: ({ id?: string } & EntryPresets) | undefined;
  Trends: undefined;
  TestQuestions: undefined;
  NewResult: { answers: number[] };
  SavedResult: { id: string };
  TestHistory: undefined;
  ActivityEdit: { id: string } | undefined;
  LogActivity: { activityId: string; logId?: string };
  Thought: undefined;
  Quotes: undefined;
  Media: undefined;
  AudioPlayer: { id: string };
  Article: { id: string };
  ImageViewer: { id: string };
  Resources: undefined;
  ResourceTopic: { id: string };
  Settings: undefined;
  DisclaimerInfo: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
