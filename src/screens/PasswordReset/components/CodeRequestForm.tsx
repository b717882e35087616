import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useRequestResetCode} from '../../../api/auth';
import {Button} from '../../../components/atoms/Button';
import {EmailField} from '../../../components/molecules/CredentialFields';
import {Notice} from '../../../components/molecules/Notice';
import {AuthScreen} from '../../../components/templates/AuthScreen';
import {useFormSubmit} from '../../../hooks/useFormSubmit';

type CodeRequestFormProps = {initialEmail: string; onCodeSent: (email: string) => void};

export function CodeRequestForm({initialEmail, onCodeSent}: CodeRequestFormProps): ReactElement {
  const {t} = useTranslation('auth');
  const form = useForm({defaultValues: {email: initialEmail}});
  const {submitForm, isSubmitting, formError} = useFormSubmit(form, useRequestResetCode(), {
    fieldErrors: {invalid_input: {name: 'email', message: t('validation.emailInvalid')}},
    onSuccess: () => onCodeSent(form.getValues('email').trim()),
  });

  return (
    <AuthScreen title={t('reset.title')} message={t('reset.message')}>
      {formError !== null && <Notice tone="error" message={formError} />}
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label={t('reset.sendCode')} isLoading={isSubmitting} onPress={submitForm} />
    </AuthScreen>
  );
}
