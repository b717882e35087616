import {parseISO} from 'date-fns/parseISO';
import {startOfToday} from 'date-fns/startOfToday';
import Calendar from 'lucide-react-native/icons/calendar';
import Languages from 'lucide-react-native/icons/languages';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {GOAL_TILES} from '../../../components/atoms/goalTiles';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {useStudySettings} from '../../../hooks/useStudySettings';
import {getGoalKind, GOALS, LANGUAGES, serializeExamDate} from '../../../utils/profileOptions';
import {DateRow} from './DateRow';
import {SelectRow} from './SelectRow';
import {TargetScoreRow} from './TargetScoreRow';

export function StudySettings(): ReactElement | null {
  const {t} = useTranslation(['account', 'common']);
  const {settings, saveSettings} = useStudySettings();
  if (settings === null) {
    return null;
  }

  const {goal, translationLang, examDate, targetScore} = settings;
  const goalKind = getGoalKind(goal);

  return (
    <ListGroup>
      <SelectRow
        icon={GOAL_TILES[goal].icon}
        tone="listening"
        label={t('profile.goal')}
        options={GOALS.map(value => ({
          value,
          label: t(`common:goal.${value}`),
          description: t(`goalDescription.${value}`),
          icon: GOAL_TILES[value].icon,
        }))}
        value={goal}
        // Each exam has its own scale, so a target does not carry over.
        onChange={value => value !== goal && saveSettings({goal: value, targetScore: null})}
      />
      <SelectRow
        icon={Languages}
        tone="speaking"
        label={t('profile.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`common:language.${value}`),
          description: t(`common:languageNativeName.${value}`),
        }))}
        value={translationLang}
        onChange={value => saveSettings({translationLang: value})}
      />
      <DateRow
        icon={Calendar}
        tone="reading"
        title={t(`profile.date.${goalKind}`)}
        mode="date"
        minimumDate={startOfToday()}
        value={examDate === null ? null : parseISO(examDate)}
        onChange={date => saveSettings({examDate: serializeExamDate(date)})}
        onClear={() => saveSettings({examDate: null})}
      />
      {goalKind === 'exam' && (
        <TargetScoreRow
          goal={goal}
          value={targetScore}
          onChange={value => saveSettings({targetScore: value})}
        />
      )}
    </ListGroup>
  );
}
