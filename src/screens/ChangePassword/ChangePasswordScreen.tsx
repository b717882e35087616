import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useChangePassword} from '../../api/auth';
import {Button} from '../../components/atoms/Button';
import {Card} from '../../components/atoms/Card';
import {PasswordField} from '../../components/molecules/CredentialFields';
import {Notice} from '../../components/molecules/Notice';
import {StackScreen} from '../../components/templates/StackScreen';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useToast} from '../../hooks/useToast';
import type {RootScreenProps} from '../../navigation/types';

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const {t} = useTranslation(['account', 'auth']);
  const showToast = useToast();
  const form = useForm({defaultValues: {currentPassword: '', newPassword: ''}});
  const {submitForm, isSubmitting, formError} = useFormSubmit(form, useChangePassword(), {
    fieldErrors: {
      invalid_credentials: {name: 'currentPassword', message: t('passwordChange.wrongPassword')},
    },
    onSuccess: () => {
      showToast(t('passwordChange.saved'), 'success');
      navigation.goBack();
    },
  });

  return (
    <StackScreen
      title={t('passwordChange.title')}
      footer={
        <Button label={t('passwordChange.submit')} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      {formError !== null && <Notice tone="error" message={formError} />}
      <Card gap="lg">
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('auth:fields.currentPassword')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          isNew
          control={form.control}
          name="newPassword"
          label={t('auth:fields.newPassword')}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </Card>
      <Notice message={t('passwordChange.message')} />
    </StackScreen>
  );
}
