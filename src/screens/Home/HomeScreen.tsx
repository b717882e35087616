import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRecentAttempts} from '../../api/attemptHistory';
import {useProfile} from '../../api/profile';
import {useDashboard} from '../../api/progress';
import {IconButton} from '../../components/atoms/IconButton';
import {QueryView} from '../../components/organisms/QueryView';
import {ResumeCard} from '../../components/organisms/ResumeCard';
import {TabScreen} from '../../components/templates/TabScreen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useNow} from '../../hooks/useNow';
import {useWindowClass} from '../../hooks/useWindowClass';
import {formatWeekdayDate} from '../../utils/formatDate';
import type {Goal} from '../../utils/profileOptions';
import {DashboardSkeleton} from './components/DashboardSkeleton';
import {DashboardView} from './components/DashboardView';
import {NewItems} from './components/NewItems';
import {StreakButton} from './components/StreakButton';
import {getDayPeriod} from './dayPeriod';
import {useHomeRefresh} from './useHomeRefresh';

export function HomeScreen(): ReactElement | null {
  // The tabs mount only once the profile has a goal.
  const goal = useProfile().data?.goal;
  return goal ? <GoalHome goal={goal} /> : null;
}

function GoalHome({goal}: {goal: Goal}) {
  const {t} = useTranslation(['progress', 'account']);
  const navigation = useAppNavigation();
  const {isNarrow} = useWindowClass();
  const now = useNow();
  const refreshHome = useHomeRefresh(now);
  const dashboardQuery = useDashboard(goal);
  const dashboard = dashboardQuery.data;
  const {data: attempts = []} = useRecentAttempts();
  const isNewLearner =
    dashboard?.plan === null && dashboard.streakLength === 0 && attempts.length === 0;
  const greeting = isNarrow ? 'short' : getDayPeriod(now);

  const actions = (
    <>
      {dashboard && !isNewLearner && <StreakButton streakLength={dashboard.streakLength} />}
      <IconButton
        icon={Settings}
        label={t('account:settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <TabScreen
      overline={formatWeekdayDate(now)}
      title={t(isNewLearner ? 'greeting.welcome' : `greeting.${greeting}`)}
      actions={actions}
      onRefresh={refreshHome}
    >
      <ResumeCard />
      <QueryView query={dashboardQuery} skeleton={<DashboardSkeleton />}>
        {data => <DashboardView dashboard={data} now={now} />}
      </QueryView>
      {/* One error state is enough when nothing loads. */}
      {!dashboardQuery.isLoadingError && <NewItems goal={goal} now={now} />}
    </TabScreen>
  );
}
