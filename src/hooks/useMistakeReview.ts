import {useCreateMistakeReview} from '../api/progress';
import type {Goal} from '../utils/profileOptions';
import {useAppNavigation} from './useAppNavigation';
import {useErrorToast} from './useErrorToast';

type MistakeReview = {openReview: () => void; isOpening: boolean};

/** `openReview` asks the server for a test made of missed questions, and opens it. */
export function useMistakeReview(goal: Goal): MistakeReview {
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const {mutate: createReview, isPending} = useCreateMistakeReview();

  function openReview() {
    if (!isPending) {
      createReview(goal, {
        onSuccess: ({itemId}) => {
          // The learner may have opened another screen during the request.
          if (navigation.isFocused()) {
            navigation.navigate('TestIntro', {itemId});
          }
        },
        onError: showError,
      });
    }
  }

  return {openReview, isOpening: isPending};
}
