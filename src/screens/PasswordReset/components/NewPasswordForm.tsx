import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useResetPassword} from '../../../api/auth';
import {Button} from '../../../components/atoms/Button';
import {Column} from '../../../components/atoms/Layout';
import {TextButton} from '../../../components/atoms/TextButton';
import {PasswordField} from '../../../components/molecules/CredentialFields';
import {FormTextField} from '../../../components/molecules/FormTextField';
import {Notice} from '../../../components/molecules/Notice';
import {AuthScreen} from '../../../components/templates/AuthScreen';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {ResendPrompt} from './ResendPrompt';

const CODE_LENGTH = 6;

type NewPasswordFormProps = {email: string; onChangeEmail: () => void};

export function NewPasswordForm({email, onChangeEmail}: NewPasswordFormProps): ReactElement {
  const {t} = useTranslation('auth');
  const form = useForm({defaultValues: {email, code: '', newPassword: ''}});
  const {submitForm, isSubmitting, formError} = useFormSubmit(form, useResetPassword(), {
    fieldErrors: {invalid_code: {name: 'code'}},
  });

  return (
    <AuthScreen title={t('reset.codeTitle')} message={t('reset.codeMessage', {email})}>
      {formError !== null && <Notice tone="error" message={formError} />}
      <FormTextField
        control={form.control}
        name="code"
        label={t('fields.code')}
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={CODE_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
        rules={{validate: code => code.length === CODE_LENGTH || t('validation.codeInvalid')}}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button label={t('reset.submit')} isLoading={isSubmitting} onPress={submitForm} />
      <Column align="center">
        <ResendPrompt email={email} />
        <TextButton label={t('reset.changeEmail')} color="textSecondary" onPress={onChangeEmail} />
      </Column>
    </AuthScreen>
  );
}
