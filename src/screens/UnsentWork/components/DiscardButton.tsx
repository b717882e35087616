import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {Dialog} from '../../../components/organisms/Dialog';
import {useAppDispatch} from '../../../store/hooks';
import {discardRefusedEntries} from '../../../store/syncQueueSlice';

export function DiscardButton({groupId}: {groupId: string}): ReactElement {
  const {t} = useTranslation(['offline', 'common']);
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('common:actions.discard')}
        variant="secondary"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon={Trash}
        title={t('unsent.discardTitle')}
        message={t('unsent.discardMessage')}
        confirmLabel={t('unsent.discardConfirm')}
        isDestructive
        onConfirm={() => dispatch(discardRefusedEntries(groupId))}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
