import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {getErrorMessage} from '../i18n/errorMessages';
import {signOut} from '../store/accountThunks';
import {useAppDispatch} from '../store/hooks';
import {useToast} from './useToast';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => dispatch(signOut()),
    onError: error => showToast(getErrorMessage(error), 'error'),
  });
}
