import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {signOut} from '../store/accountThunks';
import {useAppDispatch} from '../store/hooks';
import {useErrorToast} from './useErrorToast';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: () => dispatch(signOut()),
    onError: showError,
  });
}
