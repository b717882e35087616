import SquarePen from 'lucide-react-native/icons/square-pen';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {version} from '../../../app.json';
import {type Profile, useProfile} from '../../api/profile';
import {useSubscription} from '../../api/subscription';
import {Text} from '../../components/atoms/Text';
import {ListGroup} from '../../components/molecules/ListGroup';
import {ListRow} from '../../components/molecules/ListRow';
import {SectionHeading} from '../../components/molecules/SectionHeading';
import {QueryView} from '../../components/organisms/QueryView';
import {StackScreen} from '../../components/templates/StackScreen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {AboutLinks} from './components/AboutLinks';
import {AccountCard} from './components/AccountCard';
import {AccountSettings} from './components/AccountSettings';
import {DeviceSettings} from './components/DeviceSettings';
import {ReminderSettings} from './components/ReminderSettings';
import {StudySettings} from './components/StudySettings';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation('account');
  const profileQuery = useProfile();
  const subscriptionQuery = useSubscription();
  return (
    <StackScreen
      title={t('settings.title')}
      onRefresh={() => Promise.all([profileQuery.refetch(), subscriptionQuery.refetch()])}
    >
      <QueryView query={profileQuery}>{profile => <SettingsContent profile={profile} />}</QueryView>
    </StackScreen>
  );
}

function SettingsContent({profile}: {profile: Profile}) {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  return (
    <>
      <AccountCard profile={profile} />
      {profile.isEditor && (
        <ListGroup>
          <ListRow
            icon={SquarePen}
            tone="accent"
            title={t('settings.editor')}
            subtitle={t('settings.editorDetail')}
            onPress={() => navigation.navigate('Editor')}
          />
        </ListGroup>
      )}
      <SectionHeading title={t('settings.groups.study')} />
      <StudySettings />
      <SectionHeading title={t('settings.groups.app')} />
      <ReminderSettings />
      <DeviceSettings />
      <SectionHeading title={t('settings.groups.about')} />
      <AboutLinks />
      <SectionHeading title={t('settings.groups.account')} />
      <AccountSettings hasPassword={profile.hasPassword} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.version', {version})}
      </Text>
    </>
  );
}
