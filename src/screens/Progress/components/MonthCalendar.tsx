import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {addWeeks} from 'date-fns/addWeeks';
import {format} from 'date-fns/format';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfMonth} from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useActivityCalendar} from '../../../api/progress';
import {IconButton} from '../../../components/atoms/IconButton';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {sizes} from '../../../theme/metrics';
import {CalendarDay} from './CalendarDay';
import {CardFallback} from './CardFallback';
import {WeekdayLabels} from './WeekdayLabels';

// Every month gets as many rows as the longest, so that the arrows stay in place.
const WEEK_COUNT = 6;

function listWeekDays(month: Date, weekIndex: number): Date[] {
  const monday = addWeeks(startOfISOWeek(month), weekIndex);
  return Array.from({length: 7}, (_, index) => addDays(monday, index));
}

export function MonthCalendar({today}: {today: Date}): ReactElement {
  const {t} = useTranslation('progress');
  const [month, setMonth] = useState(startOfMonth(today));
  const query = useActivityCalendar(month);
  const activeDates = query.data?.activeDates ?? [];
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('streak.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="label" aria-live="polite">
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('streak.nextMonth')}
          isDisabled={isSameMonth(month, today)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      {query.isLoadingError && <CardFallback query={query} />}
      <WeekdayLabels days={listWeekDays(month, 0)} />
      {Array.from({length: WEEK_COUNT}, (_, weekIndex) => (
        <Row key={weekIndex} style={styles.week}>
          {listWeekDays(month, weekIndex).map(day =>
            isSameMonth(day, month) ? (
              <CalendarDay
                key={day.getTime()}
                hasNumber
                day={day}
                today={today}
                activeDates={activeDates}
              />
            ) : (
              <Column key={day.getTime()} flex={1} />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({week: {minHeight: sizes.chip}});
