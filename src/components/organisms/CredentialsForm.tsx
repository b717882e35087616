import type {UseMutationResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useFormSubmit} from '../../hooks/useFormSubmit';
import {Button, type ButtonAction} from '../atoms/Button';
import {Column, Row} from '../atoms/Layout';
import {TextButton} from '../atoms/TextButton';
import {EmailField, PasswordField} from '../molecules/CredentialFields';
import {Notice} from '../molecules/Notice';

type Credentials = {email: string; password: string};

type CredentialsFormProps = {
  form: UseFormReturn<Credentials>;
  mutation: UseMutationResult<void, Error, Credentials>;
  submitLabel: string;
  /** Applies the rules and the autofill hint of a password that the learner is choosing. */
  isNewPassword?: boolean;
  /** A link under the password field. */
  passwordAction?: ButtonAction;
};

/** The e-mail and password form of signing in and of signing up. */
export function CredentialsForm({
  form,
  mutation,
  submitLabel,
  isNewPassword,
  passwordAction,
}: CredentialsFormProps): ReactElement {
  const {t} = useTranslation('auth');
  const {submitForm, isSubmitting, formError} = useFormSubmit(form, mutation, {
    fieldErrors: {
      email_taken: {name: 'email'},
      invalid_credentials: {name: 'password'},
      invalid_input: {name: 'email', message: t('validation.emailInvalid')},
    },
  });

  return (
    <>
      {formError !== null && <Notice tone="error" message={formError} />}
      <EmailField
        isLabelHidden
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Column gap={passwordAction ? undefined : 'md'}>
        <PasswordField
          isNew={isNewPassword}
          isLabelHidden
          control={form.control}
          name="password"
          label={t('fields.password')}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        {passwordAction && (
          <Row justify="flex-end">
            <TextButton {...passwordAction} />
          </Row>
        )}
        <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
      </Column>
    </>
  );
}
