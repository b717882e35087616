import {parseISO} from 'date-fns/parseISO';
import {startOfToday} from 'date-fns/startOfToday';
import Calendar from 'lucide-react-native/icons/calendar';
import Languages from 'lucide-react-native/icons/languages';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type ProfileUpdate, useUpdateProfile} from '../../../api/profile';
import {GOAL_TILES} from '../../../components/atoms/goalTiles';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {useToast} from '../../../hooks/useToast';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {getGoalKind, GOALS, LANGUAGES, serializeExamDate} from '../../../utils/profileOptions';
import {DateRow} from './DateRow';
import {SelectRow} from './SelectRow';
import {TargetScoreRow} from './TargetScoreRow';

export function StudySettings({savedSettings}: {savedSettings: ProfileUpdate}): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const [{goal, translationLang, examDate, targetScore}, saveSettings] =
    useStudySettings(savedSettings);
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

/** Shows a change while it is being saved, and `savedSettings` again if the save fails. */
function useStudySettings(savedSettings: ProfileUpdate) {
  const showToast = useToast();
  const profileUpdate = useUpdateProfile();
  const settings = profileUpdate.isPending ? profileUpdate.variables : savedSettings;

  function saveSettings(changes: Partial<ProfileUpdate>) {
    profileUpdate.mutate(
      {...settings, ...changes},
      {onError: error => showToast(getErrorMessage(error), 'error')},
    );
  }

  return [settings, saveSettings] as const;
}
