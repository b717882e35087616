import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/molecules/EmptyState';
import {Notice} from '../../components/molecules/Notice';
import {ScreenList} from '../../components/templates/ScreenList';
import {StackScreen} from '../../components/templates/StackScreen';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useUnsentWork} from '../../hooks/useUnsentWork';
import type {RootScreenProps} from '../../navigation/types';
import {UnsentGroupCard} from './components/UnsentGroupCard';

export function UnsentWorkScreen({navigation}: RootScreenProps<'UnsentWork'>): ReactElement {
  const {t} = useTranslation(['offline', 'common']);
  const groupIds = useUnsentWork();
  const isOnline = useIsOnline();

  if (groupIds.length === 0) {
    return (
      <StackScreen title={t('unsent.title')}>
        <EmptyState
          illustration="success"
          title={t('unsent.empty.title')}
          message={t('unsent.empty.message')}
          action={{label: t('common:actions.done'), onPress: navigation.goBack}}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('unsent.title')} body="fixed">
      <ScreenList
        data={groupIds}
        keyExtractor={groupId => groupId}
        ListHeaderComponent={
          <Notice
            tone="info"
            icon={ShieldCheck}
            title={t('unsent.saved')}
            message={t(isOnline ? 'unsent.online' : 'unsent.offline')}
          />
        }
        renderItem={({item}) => <UnsentGroupCard groupId={item} />}
      />
    </StackScreen>
  );
}
