import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useSignIn} from '../../api/auth';
import {LegalLinks} from '../../components/molecules/LegalLinks';
import {LinkPrompt} from '../../components/molecules/LinkPrompt';
import {CredentialsForm} from '../../components/organisms/CredentialsForm';
import {PlatformSignInButtons} from '../../components/organisms/PlatformSignInButtons';
import {AuthScreen} from '../../components/templates/AuthScreen';
import type {RootScreenProps} from '../../navigation/types';

export function SignInScreen({navigation, route}: RootScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation('auth');
  const form = useForm({defaultValues: {email: route.params?.email ?? '', password: ''}});
  const signIn = useSignIn();

  return (
    <AuthScreen title={t('signIn.title')}>
      <CredentialsForm
        form={form}
        mutation={signIn}
        submitLabel={t('signIn.submit')}
        passwordAction={{
          label: t('signIn.forgotPassword'),
          onPress: () => navigation.navigate('PasswordReset', {email: form.getValues('email')}),
        }}
      />
      <PlatformSignInButtons />
      <LinkPrompt
        prompt={t('signIn.signUpPrompt')}
        label={t('signIn.signUp')}
        onPress={() => navigation.replace('SignUp', {email: form.getValues('email')})}
      />
      {/* A first platform sign-in creates an account, so the terms belong here too. */}
      <LegalLinks caption={t('consent')} />
    </AuthScreen>
  );
}
