import {StackActions} from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {ButtonRow} from '../../../components/molecules/ButtonRow';
import {Dialog} from '../../../components/organisms/Dialog';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useResumableAttemptId} from '../../../hooks/useResumableAttemptId';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {startAttempt} from '../../../store/attemptsSlice';
import {useAppDispatch} from '../../../store/hooks';
import {removeRunnerSession} from '../../../store/runnerSlice';
import {isMistakeReview} from '../../../utils/isMistakeReview';
import {isMockExam} from '../../../utils/exams';

type Mode = Schemas['AttemptUpload']['mode'];

export function StartActions({item}: {item: Schemas['ItemDetail']}): ReactElement {
  const {t} = useTranslation('tests', {keyPrefix: 'intro'});
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {isVeryNarrow} = useWindowClass();
  const openAttemptId = useResumableAttemptId(item.id);
  const [modeToConfirm, setModeToConfirm] = useState<Mode | null>(null);

  function startTest(mode: Mode) {
    if (openAttemptId !== undefined) {
      // The timer of the replaced attempt would otherwise submit it.
      dispatch(removeRunnerSession({attemptId: openAttemptId}));
    }
    const {attemptId} = dispatch(startAttempt({item, mode})).payload;
    setModeToConfirm(null);
    navigation.dispatch(StackActions.replace('TestRunner', {attemptId}));
  }

  const requestStart = openAttemptId === undefined ? startTest : setModeToConfirm;
  // Resume is the primary action while an attempt is open.
  const startVariant = openAttemptId === undefined ? 'primary' : 'secondary';
  const labelKey = isVeryNarrow ? 'title' : 'start';
  return (
    <>
      {isMistakeReview(item) ? (
        <Button
          variant={startVariant}
          label={t('mistakeReview.start')}
          onPress={() => requestStart('practice')}
        />
      ) : (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(`modes.practice.${labelKey}`)}
            aria-label={t('modes.practice.start')}
            onPress={() => requestStart('practice')}
          />
          <Button
            variant={startVariant}
            label={t(isMockExam(item) ? 'modes.mock.start' : `modes.exam.${labelKey}`)}
            onPress={() => requestStart('mock')}
          />
        </ButtonRow>
      )}
      {modeToConfirm && (
        <Dialog
          isVisible
          icon={RotateCcw}
          title={t('restart.title')}
          message={t('restart.message')}
          confirmLabel={t('restart.confirm')}
          onConfirm={() => startTest(modeToConfirm)}
          onCancel={() => setModeToConfirm(null)}
        />
      )}
    </>
  );
}
