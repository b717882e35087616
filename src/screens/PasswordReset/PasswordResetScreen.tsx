import {type ReactElement, useState} from 'react';

import type {RootScreenProps} from '../../navigation/types';
import {CodeRequestForm} from './components/CodeRequestForm';
import {NewPasswordForm} from './components/NewPasswordForm';

export function PasswordResetScreen({route}: RootScreenProps<'PasswordReset'>): ReactElement {
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showNewPasswordForm(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <NewPasswordForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <CodeRequestForm initialEmail={email} onCodeSent={showNewPasswordForm} />
  );
}
