import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../../../components/molecules/ListRow';
import {Dialog} from '../../../components/organisms/Dialog';
import {useSignOut} from '../../../hooks/useSignOut';
import {useUnsentWork} from '../../../hooks/useUnsentWork';

export function SignOutRow(): ReactElement {
  const {t} = useTranslation('account');
  const signOut = useSignOut();
  const hasUnsentWork = useUnsentWork().length > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('signOut.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        isDestructive={hasUnsentWork}
        icon={hasUnsentWork ? CloudUpload : LogOut}
        title={t(hasUnsentWork ? 'signOut.unsentTitle' : 'signOut.title')}
        message={t(hasUnsentWork ? 'signOut.unsentMessage' : 'signOut.message')}
        confirmLabel={t(hasUnsentWork ? 'signOut.unsentConfirm' : 'signOut.action')}
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
