import {set} from 'date-fns/set';
import {startOfToday} from 'date-fns/startOfToday';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {ListGroup} from '../../../components/molecules/ListGroup';
import {Notice} from '../../../components/molecules/Notice';
import {SwitchRow} from '../../../components/molecules/SwitchRow';
import {useAppSelector} from '../../../store/hooks';
import {selectReminderTime} from '../../../store/preferencesSlice';
import {useReminderUpdate} from '../useReminderUpdate';
import {DateRow} from './DateRow';

const DEFAULT_REMINDER_TIME = {hour: 19, minute: 0};

export function ReminderSettings(): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const time = useAppSelector(selectReminderTime);
  const {saveReminder, isBlocked} = useReminderUpdate();

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Bell}
          title={t('reminder.title')}
          value={time !== null}
          onChange={isEnabled => saveReminder(isEnabled ? DEFAULT_REMINDER_TIME : null)}
        />
        {time !== null && (
          <DateRow
            icon={Clock}
            title={t('reminder.time')}
            mode="time"
            value={set(startOfToday(), {hours: time.hour, minutes: time.minute})}
            onChange={date => saveReminder({hour: date.getHours(), minute: date.getMinutes()})}
          />
        )}
      </ListGroup>
      {isBlocked && (
        <Notice
          tone="warning"
          icon={BellOff}
          title={t('reminder.blockedTitle')}
          message={t('reminder.blockedMessage')}
          action={{label: t('common:actions.openSettings'), onPress: () => Linking.openSettings()}}
        />
      )}
    </>
  );
}
