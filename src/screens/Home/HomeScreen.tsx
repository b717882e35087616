import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/atoms/IconButton';
import {TabScreen} from '../../components/templates/TabScreen';
import type {TabScreenProps} from '../../navigation/types';

export function HomeScreen({navigation}: TabScreenProps<'Home'>): ReactElement {
  const {t} = useTranslation(['common', 'account']);
  return (
    <TabScreen
      title={t('tabs.Home')}
      actions={
        <IconButton
          icon={Settings}
          label={t('account:settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );
}
