import {getErrorMessage} from '../i18n/errorMessages';
import {useToast} from './useToast';

/** Returns a function that shows the learner-facing text of an error in a toast. */
export function useErrorToast(): (error: Error) => void {
  const showToast = useToast();
  return error => showToast(getErrorMessage(error), 'error');
}
