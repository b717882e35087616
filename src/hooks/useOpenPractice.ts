import type {TabParamList} from '../navigation/types';
import {getGoalKind, type Goal} from '../utils/profileOptions';
import {useAppNavigation} from './useAppNavigation';

/** Returns a function that opens the tab with the material of `goal`. */
export function useOpenPractice(goal: Goal): (filters?: TabParamList['Practice']) => void {
  const navigation = useAppNavigation();
  return filters =>
    navigation.navigate(
      'Tabs',
      getGoalKind(goal) === 'exam'
        ? {screen: 'Practice', params: {...filters}}
        : {screen: 'Interviews'},
      {pop: true},
    );
}
