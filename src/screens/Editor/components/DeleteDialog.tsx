import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Dialog} from '../../../components/organisms/Dialog';

interface DeleteDialogProps {
  name: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteDialog({name, onConfirm, onClose}: DeleteDialogProps): ReactElement {
  const {t} = useTranslation(['editor', 'common']);

  function confirmDeletion() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      isVisible
      isDestructive
      icon={Trash}
      title={t('deletion.title', {name})}
      message={t('deletion.message')}
      confirmLabel={t('common:actions.delete')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
