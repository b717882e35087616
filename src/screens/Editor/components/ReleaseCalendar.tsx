import {format} from 'date-fns/format';
import {startOfDay} from 'date-fns/startOfDay';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';

import {useReleaseCalendar} from '../../../api/editorItems';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Column, Row} from '../../../components/atoms/Layout';
import {Skeleton} from '../../../components/atoms/Skeleton';
import {Text} from '../../../components/atoms/Text';
import {useNow} from '../../../hooks/useNow';
import {createStyles} from '../../../theme/createStyles';
import {formatWeekdayDate} from '../../../utils/formatDate';
import {GOALS} from '../../../utils/profileOptions';
import {listReleaseDays, type ReleaseDay} from '../model/releaseDays';
import type {NewItemRequest} from './NewItemSheet';
import {ReleaseDaySheet} from './ReleaseDaySheet';

const CARD_HEIGHT = 234;

/** A grid of the coming days by goal, in which an empty cell is a day with nothing new. */
export function ReleaseCalendar({
  onAddItem,
}: {
  onAddItem: (request: NewItemRequest) => void;
}): ReactElement | null {
  const {t} = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const today = startOfDay(useNow());
  const {data: calendar, isPending} = useReleaseCalendar(today.toISOString());
  const [selectedDay, setSelectedDay] = useState<ReleaseDay | null>(null);
  if (!calendar) {
    return isPending ? <Skeleton height={CARD_HEIGHT} radius="hero" /> : null;
  }
  const days = listReleaseDays(calendar, today);
  const firstGap = days.find(day => day.missingGoals.length > 0);
  return (
    <HeroCard padding="lg" gap="sm">
      <Column>
        <Text role="heading" variant="heading">
          {t('calendar.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {firstGap
            ? t('calendar.firstGap', {date: formatWeekdayDate(firstGap.date)})
            : t('calendar.noGaps', {dayCount: days.length})}
        </Text>
      </Column>
      <Row align="flex-end" gap="xs">
        <Column aria-hidden>
          {GOALS.map(goal => (
            <View key={goal} style={styles.row}>
              <Text variant="badge" color="textSecondary" maxFontSizeMultiplier={1.1}>
                {t(`common:goal.${goal}`)}
              </Text>
            </View>
          ))}
        </Column>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.days}>
          {days.map((day, index) => (
            <DayColumn
              key={index}
              day={day}
              isToday={index === 0}
              onPress={() => setSelectedDay(day)}
            />
          ))}
        </ScrollView>
      </Row>
      {selectedDay && (
        <ReleaseDaySheet
          day={selectedDay}
          onAddItem={onAddItem}
          onClose={() => setSelectedDay(null)}
        />
      )}
    </HeroCard>
  );
}

function DayColumn({
  day: {date, missingGoals},
  isToday,
  onPress,
}: {
  day: ReleaseDay;
  isToday: boolean;
  onPress: () => void;
}) {
  const {t} = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const goals = missingGoals.map(goal => t(`common:goal.${goal}`)).join(', ');
  const coverage = goals ? t('calendar.missingGoals', {goals}) : t('calendar.covered');
  return (
    <Pressable
      role="button"
      aria-label={`${formatWeekdayDate(date)}. ${coverage}`}
      onPress={onPress}
      style={({pressed}) => [styles.day, pressed && styles.pressed]}
    >
      <Text variant="badge" color={isToday ? 'accentText' : 'textSecondary'}>
        {isToday ? t('common:date.today') : format(date, 'EEE')}
      </Text>
      <Text variant="label">{format(date, 'd')}</Text>
      {GOALS.map(goal => (
        <View key={goal} style={styles.row}>
          <View style={[styles.cell, !missingGoals.includes(goal) && styles.covered]} />
        </View>
      ))}
    </Pressable>
  );
}

const useStyles = createStyles(({colors, opacities, radii, sizes, spacing}) => ({
  days: {marginRight: -spacing.lg},
  day: {alignItems: 'center', minWidth: sizes.touchTarget + spacing.xxs},
  pressed: {opacity: opacities.pressed},
  row: {justifyContent: 'center', height: 18},
  cell: {
    width: sizes.chip,
    height: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    borderRadius: radii.small,
  },
  covered: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
