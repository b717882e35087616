import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {SignOutRow} from './SignOutRow';

export function AccountSettings({hasPassword}: {hasPassword: boolean}): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      {hasPassword && (
        <ListRow
          icon={KeyRound}
          title={t('passwordChange.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      <SignOutRow />
      <ListRow
        isDestructive
        icon={Trash}
        title={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
