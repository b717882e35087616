import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {Dialog} from '../../../components/organisms/Dialog';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useResumableAttemptId} from '../../../hooks/useResumableAttemptId';
import {startAttempt} from '../../../store/attemptsSlice';
import {useAppDispatch} from '../../../store/hooks';

export function StartMockButton({item}: {item: Schemas['ItemDetail']}): ReactElement {
  const {t} = useTranslation('interviews');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasOpenAttempt = useResumableAttemptId(item.id) !== undefined;
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function startInterview() {
    setIsDialogVisible(false);
    // In practice mode, an answer that is redone from the report replaces the first one.
    const {attemptId} = dispatch(startAttempt({item, mode: 'practice'})).payload;
    navigation.navigate('MockInterview', {attemptId});
  }

  if (!hasOpenAttempt) {
    return <Button label={t('tab.start')} onPress={startInterview} />;
  }
  return (
    <>
      <Button
        variant="secondary"
        label={t('intro.startAgain')}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        icon={RotateCcw}
        title={t('intro.restart.title')}
        message={t('intro.restart.message')}
        confirmLabel={t('intro.restart.confirm')}
        onConfirm={startInterview}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
