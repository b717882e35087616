import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useSignUp} from '../../api/auth';
import {Button} from '../../components/atoms/Button';
import {EmailField, PasswordField} from '../../components/molecules/CredentialFields';
import {LegalLinks} from '../../components/molecules/LegalLinks';
import {LinkPrompt} from '../../components/molecules/LinkPrompt';
import {Notice} from '../../components/molecules/Notice';
import {PlatformSignInButtons} from '../../components/organisms/PlatformSignInButtons';
import {AuthScreen} from '../../components/templates/AuthScreen';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import type {RootScreenProps} from '../../navigation/types';

export function SignUpScreen({navigation}: RootScreenProps<'SignUp'>): ReactElement {
  const {t} = useTranslation('auth');
  const form = useForm({defaultValues: {email: '', password: ''}});
  const {submitForm, isSubmitting, formError} = useFormSubmit(form, useSignUp(), {
    fieldErrors: {
      email_taken: {name: 'email'},
      invalid_input: {name: 'email', message: t('validation.emailInvalid')},
    },
  });

  return (
    <AuthScreen title={t('signUp.title')}>
      {formError !== null && <Notice tone="error" message={formError} />}
      <EmailField
        isLabelHidden
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        isLabelHidden
        control={form.control}
        name="password"
        label={t('fields.password')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button label={t('signUp.submit')} isLoading={isSubmitting} onPress={submitForm} />
      <PlatformSignInButtons />
      <LegalLinks caption={t('signUp.consent')} />
      <LinkPrompt
        prompt={t('signUp.signInPrompt')}
        label={t('signIn.submit')}
        onPress={() => navigation.replace('SignIn', {email: form.getValues('email')})}
      />
    </AuthScreen>
  );
}
