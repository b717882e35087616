import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRequestResetCode} from '../../../api/auth';
import {LinkPrompt} from '../../../components/molecules/LinkPrompt';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {useToast} from '../../../hooks/useToast';

export function ResendPrompt({email}: {email: string}): ReactElement {
  const {t} = useTranslation('auth');
  const showToast = useToast();
  const showError = useErrorToast();
  const codeRequest = useRequestResetCode();

  function resendCode() {
    // Each request invalidates the code before it.
    if (!codeRequest.isPending) {
      codeRequest.mutate(
        {email},
        {onSuccess: () => showToast(t('reset.resent')), onError: showError},
      );
    }
  }

  return (
    <LinkPrompt
      prompt={t('reset.resendPrompt')}
      label={t(codeRequest.isPending ? 'reset.resending' : 'reset.resend')}
      onPress={resendCode}
    />
  );
}
