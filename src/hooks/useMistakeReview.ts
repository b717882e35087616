import {useCreateMistakeReview} from '../api/progress';
import {getErrorMessage} from '../i18n/errorMessages';
import type {Goal} from '../utils/profileOptions';
import {useAppNavigation} from './useAppNavigation';
import {useToast} from './useToast';

type MistakeReview = {openReview: () => void; isOpening: boolean};

/** `openReview` asks the server for a test made of missed questions, and opens it. */
export function useMistakeReview(goal: Goal): MistakeReview {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const {mutate: createReview, isPending} = useCreateMistakeReview();

  function openReview() {
    if (!isPending) {
      createReview(goal, {
        onSuccess: ({itemId}) => navigation.navigate('TestIntro', {itemId}),
        onError: error => showToast(getErrorMessage(error), 'error'),
      });
    }
  }

  return {openReview, isOpening: isPending};
}
