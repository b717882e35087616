import {useMutation} from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/molecules/Notice';
import {Dialog} from '../../../components/organisms/Dialog';
import {useToast} from '../../../hooks/useToast';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {deleteAccount} from '../../../store/accountThunks';
import {useAppDispatch} from '../../../store/hooks';

export function ConfirmationDialog({onCancel}: {onCancel: () => void}): ReactElement {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const deletion = useMutation({
    mutationFn: () => dispatch(deleteAccount()),
    onSuccess: () => showToast(t('deletion.deleted'), 'info'),
  });
  return (
    <Dialog
      isVisible
      isDestructive
      icon={Trash}
      title={t('deletion.confirmTitle')}
      message={t('deletion.confirmMessage')}
      confirmLabel={t('deletion.confirm')}
      cancelLabel={t('deletion.keep')}
      isLoading={deletion.isPending}
      onConfirm={deletion.mutate}
      onCancel={onCancel}
    >
      {deletion.isError && <Notice tone="error" message={getErrorMessage(deletion.error)} />}
    </Dialog>
  );
}
