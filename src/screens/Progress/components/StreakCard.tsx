import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {subDays} from 'date-fns/subDays';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useActivityCalendar} from '../../../api/progress';
import {Card} from '../../../components/atoms/Card';
import {Icon} from '../../../components/atoms/Icon';
import {IconButton} from '../../../components/atoms/IconButton';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {useNow} from '../../../hooks/useNow';
import {CalendarDay} from './CalendarDay';
import {CardFallback} from './CardFallback';
import {MonthCalendar} from './MonthCalendar';
import {WeekdayLabels} from './WeekdayLabels';

export function StreakCard(): ReactElement {
  const {t} = useTranslation('progress');
  const today = useNow();
  const query = useActivityCalendar(today);
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  if (query.data === undefined) {
    return <CardFallback query={query} />;
  }
  const {streakLength, bestStreakLength, activeDates} = query.data;
  const days = eachDayOfInterval({start: subDays(today, 6), end: today});
  return (
    <Card gap="sm">
      <Row gap="sm">
        <Icon icon={Flame} color={streakLength > 0 ? 'warning' : 'textSecondary'} />
        <Column flex={1}>
          <Text role="heading" variant="label">
            {streakLength > 0 ? t('streak.length', {count: streakLength}) : t('streak.none')}
          </Text>
          {bestStreakLength > 0 && (
            <Text variant="caption" color="textSecondary">
              {t('streak.best', {count: bestStreakLength})}
            </Text>
          )}
        </Column>
        <IconButton
          icon={CalendarDays}
          label={t('streak.calendar')}
          onPress={() => setIsCalendarVisible(true)}
        />
      </Row>
      <Column gap="xs">
        <Row>
          {days.map(day => (
            <CalendarDay key={day.getTime()} day={day} today={today} activeDates={activeDates} />
          ))}
        </Row>
        <WeekdayLabels days={days} />
      </Column>
      <BottomSheet
        isVisible={isCalendarVisible}
        title={t('streak.calendar')}
        onClose={() => setIsCalendarVisible(false)}
      >
        <MonthCalendar today={today} />
      </BottomSheet>
    </Card>
  );
}
