import {isSameDay} from 'date-fns/isSameDay';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CheckCircle} from '../../../components/atoms/CheckCircle';
import {Column} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {formatLocalDate} from '../../../store/localAttempt';
import {formatWeekdayDate} from '../../../utils/formatDate';

const DAY_SIZES = {regular: 36, narrow: 32};

type CalendarDayProps = {day: Date; today: Date; activeDates: string[]; hasNumber?: boolean};

export function CalendarDay({
  day,
  today,
  activeDates,
  hasNumber = false,
}: CalendarDayProps): ReactElement {
  const {t} = useTranslation('progress');
  const {isNarrow} = useWindowClass();
  const isActive = activeDates.includes(formatLocalDate(day.toISOString()));
  const number = (
    <Text
      variant="labelSmall"
      weight={isActive ? 'bold' : 'regular'}
      color={isActive ? 'onAccent' : 'textSecondary'}
      maxFontSizeMultiplier={1.3}
    >
      {String(day.getDate())}
    </Text>
  );
  return (
    <Column flex={1} align="center">
      <CheckCircle
        isChecked={isActive}
        isOutlined={isSameDay(day, today)}
        size={isNarrow ? DAY_SIZES.narrow : DAY_SIZES.regular}
        label={t(isActive ? 'streak.activeDay' : 'streak.inactiveDay', {
          date: formatWeekdayDate(day),
        })}
      >
        {hasNumber ? number : undefined}
      </CheckCircle>
    </Column>
  );
}
