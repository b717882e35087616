import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from './FormTextField';
import type {TextFieldProps} from './TextField';

// The server ignores the spaces that keyboards add around a suggestion.
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]{2,}\s*$/;
const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

type CredentialFieldProps<Values extends FieldValues> = Pick<
  TextFieldProps,
  'isLabelHidden' | 'returnKeyType' | 'onSubmitEditing'
> & {control: Control<Values>; name: FieldPath<Values>};

export function EmailField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.email')}
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_EMAIL_LENGTH}
      submitBehavior="submit"
      rules={{
        required: t('validation.emailRequired'),
        pattern: {value: EMAIL_PATTERN, message: t('validation.emailInvalid')},
      }}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: CredentialFieldProps<Values> & {label: string; isNew?: boolean}): ReactElement {
  const {t} = useTranslation('auth');
  const minLength = {
    value: MIN_PASSWORD_LENGTH,
    message: t('validation.passwordTooShort', {count: MIN_PASSWORD_LENGTH}),
  };
  const maxLength = {
    value: MAX_PASSWORD_LENGTH,
    message: t('validation.passwordTooLong', {count: MAX_PASSWORD_LENGTH}),
  };
  return (
    <FormTextField
      isPassword
      icon={Lock}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('fields.passwordHint', {count: MIN_PASSWORD_LENGTH}) : undefined}
      rules={
        isNew
          ? {required: minLength.message, minLength, maxLength}
          : {required: t('validation.passwordRequired'), maxLength}
      }
      {...props}
    />
  );
}
