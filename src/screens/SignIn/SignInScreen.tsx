import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useSignIn} from '../../api/auth';
import {Button} from '../../components/atoms/Button';
import {Column, Row} from '../../components/atoms/Layout';
import {TextButton} from '../../components/atoms/TextButton';
import {EmailField, PasswordField} from '../../components/molecules/CredentialFields';
import {LinkPrompt} from '../../components/molecules/LinkPrompt';
import {Notice} from '../../components/molecules/Notice';
import {PlatformSignInButtons} from '../../components/organisms/PlatformSignInButtons';
import {AuthScreen} from '../../components/templates/AuthScreen';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import type {RootScreenProps} from '../../navigation/types';

export function SignInScreen({navigation, route}: RootScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation('auth');
  const form = useForm({defaultValues: {email: route.params?.email ?? '', password: ''}});
  const {submitForm, isSubmitting, formError} = useFormSubmit(form, useSignIn(), {
    fieldErrors: {
      invalid_credentials: {name: 'password'},
      invalid_input: {name: 'email', message: t('validation.emailInvalid')},
    },
  });

  return (
    <AuthScreen title={t('signIn.title')}>
      {formError !== null && <Notice tone="error" message={formError} />}
      <EmailField
        isLabelHidden
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Column>
        <PasswordField
          isLabelHidden
          control={form.control}
          name="password"
          label={t('fields.password')}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Row justify="flex-end">
          <TextButton
            label={t('signIn.forgotPassword')}
            onPress={() => navigation.navigate('PasswordReset', {email: form.getValues('email')})}
          />
        </Row>
        <Button label={t('signIn.submit')} isLoading={isSubmitting} onPress={submitForm} />
      </Column>
      <PlatformSignInButtons />
      <LinkPrompt
        prompt={t('signIn.signUpPrompt')}
        label={t('signIn.signUp')}
        onPress={() => navigation.replace('SignUp')}
      />
    </AuthScreen>
  );
}
