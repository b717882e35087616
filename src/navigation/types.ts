import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Schemas} from '../api/types';
import type {Exam} from '../utils/exams';
import type {Section} from '../utils/sections';
import type {AccountParamList} from './routes/account';
import type {AuthParamList, OnboardingParamList} from './routes/auth';
import type {EditorParamList} from './routes/editor';
import type {FeedbackParamList} from './routes/feedback';
import type {InterviewsParamList} from './routes/interviews';
import type {MediaParamList} from './routes/media';
import type {OfflineParamList} from './routes/offline';
import type {ProgressParamList} from './routes/progress';
import type {TestsParamList} from './routes/tests';
import type {WordsParamList} from './routes/words';

export type TabParamList = {
  Home: undefined;
  Practice:
    {exam?: Exam; section?: Section; taskType?: Schemas['QuestionView']['taskType']} | undefined;
  Interviews: undefined;
  Words: undefined;
  Media: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AuthParamList &
  EditorParamList &
  FeedbackParamList &
  InterviewsParamList &
  MediaParamList &
  OfflineParamList &
  OnboardingParamList &
  ProgressParamList &
  TestsParamList &
  WordsParamList;

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootParamList>
>;
