import type {TabParamList} from '../navigation/types';
import {EXAMS} from '../utils/exams';
import type {Goal} from '../utils/profileOptions';
import {useAppNavigation} from './useAppNavigation';

/** Returns a function that opens the tab with the material of `goal`. */
export function useOpenPractice(goal: Goal): (filters?: TabParamList['Practice']) => void {
  const navigation = useAppNavigation();
  const exam = EXAMS.find(other => other === goal);
  return filters =>
    navigation.navigate(
      'Tabs',
      exam ? {screen: 'Practice', params: {exam, ...filters}} : {screen: 'Interviews'},
      {pop: true},
    );
}
