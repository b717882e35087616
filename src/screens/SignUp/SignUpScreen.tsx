import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useSignUp} from '../../api/auth';
import {LegalLinks} from '../../components/molecules/LegalLinks';
import {LinkPrompt} from '../../components/molecules/LinkPrompt';
import {CredentialsForm} from '../../components/organisms/CredentialsForm';
import {PlatformSignInButtons} from '../../components/organisms/PlatformSignInButtons';
import {AuthScreen} from '../../components/templates/AuthScreen';
import type {RootScreenProps} from '../../navigation/types';

export function SignUpScreen({navigation, route}: RootScreenProps<'SignUp'>): ReactElement {
  const {t} = useTranslation('auth');
  const form = useForm({defaultValues: {email: route.params?.email ?? '', password: ''}});
  const signUp = useSignUp();

  return (
    <AuthScreen title={t('signUp.title')}>
      <CredentialsForm
        isNewPassword
        form={form}
        mutation={signUp}
        submitLabel={t('signUp.submit')}
      />
      <PlatformSignInButtons />

      <LinkPrompt
        prompt={t('signUp.signInPrompt')}
        label={t('signIn.submit')}
        onPress={() => navigation.replace('SignIn', {email: form.getValues('email')})}
      />
      <LegalLinks caption={t('consent')} />
    </AuthScreen>
  );
}
