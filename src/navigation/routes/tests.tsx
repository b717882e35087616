import {LibraryScreen} from '../../screens/Library/LibraryScreen';
import {ListeningScreen} from '../../screens/Listening/ListeningScreen';
import {PassageScreen} from '../../screens/Passage/PassageScreen';
import {ResultsScreen} from '../../screens/Results/ResultsScreen';
import {ReviewScreen} from '../../screens/Review/ReviewScreen';
import {TestIntroScreen} from '../../screens/TestIntro/TestIntroScreen';
import {TestRunnerScreen} from '../../screens/TestRunner/TestRunnerScreen';
import type {Exam} from '../../utils/exams';
import {Stack} from '../Stack';

export type TestsParamList = {
  TestIntro: {itemId: string};
  TestRunner: {attemptId: string};
  Results: {attemptId: string};
  Review: {attemptId: string; sectionIndex?: number};
  Library: {kind: 'audio' | 'passage'; exam?: Exam};
  Listening: {itemId: string};
  Passage: {itemId: string};
};

export const testsScreens = (
  <>
    <Stack.Screen name="TestIntro" component={TestIntroScreen} />
    {/* A swipe from the edge would compete with the swipe to the previous question. */}
    <Stack.Screen
      name="TestRunner"
      component={TestRunnerScreen}
      options={{gestureEnabled: false}}
    />
    <Stack.Screen name="Results" component={ResultsScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen name="Library" component={LibraryScreen} />
    <Stack.Screen name="Listening" component={ListeningScreen} />
    <Stack.Screen name="Passage" component={PassageScreen} />
  </>
);
