import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRecentAttempts} from '../../api/attemptHistory';
import {useProfile} from '../../api/profile';
import {IconButton} from '../../components/atoms/IconButton';
import {LevelCheckPrompt} from '../../components/organisms/LevelCheckPrompt';
import {ResumeCard} from '../../components/organisms/ResumeCard';
import {TabScreen} from '../../components/templates/TabScreen';
import {useNow} from '../../hooks/useNow';
import type {TabScreenProps} from '../../navigation/types';
import {formatWeekdayDate} from '../../utils/formatDate';
import {NewItems} from './components/NewItems';

export function HomeScreen({navigation}: TabScreenProps<'Home'>): ReactElement {
  const {t} = useTranslation(['progress', 'account']);
  const now = useNow();
  const goal = useProfile().data?.goal;
  const attempts = useRecentAttempts().data;
  return (
    <TabScreen
      overline={formatWeekdayDate(now)}
      title={t('greeting.welcome')}
      actions={
        <IconButton
          icon={Settings}
          label={t('account:settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ResumeCard />
      {goal && attempts?.length === 0 && <LevelCheckPrompt goal={goal} title={t('noAttempts')} />}
      {goal && <NewItems goal={goal} now={now} />}
    </TabScreen>
  );
}
