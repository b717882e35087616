import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {Notice} from '../../../components/molecules/Notice';
import {LessonBlocks} from '../../../components/organisms/LessonBlocks';
import {ResumeCard} from '../../../components/organisms/ResumeCard';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useResumableAttemptId} from '../../../hooks/useResumableAttemptId';
import {startAttempt} from '../../../store/attemptsSlice';
import {useAppDispatch} from '../../../store/hooks';

const STEPS = [
  {key: 'listen', icon: Volume2, tone: 'listening'},
  {key: 'answer', icon: Mic, tone: 'speaking'},
  {key: 'report', icon: ClipboardCheck, tone: 'success'},
] as const;

type MockProps = {item: Schemas['ItemDetail']};

export function MockIntro({item}: MockProps): ReactElement {
  const {t} = useTranslation('interviews', {keyPrefix: 'intro'});
  const isOnline = useIsOnline();
  return (
    <>
      <ResumeCard itemId={item.id} />
      {!isOnline && <Notice message={t('offline')} />}
      <ListGroup>
        {STEPS.map(({key, ...tile}) => (
          <ListRow key={key} title={t(key)} subtitle={t(`${key}Hint`)} {...tile} />
        ))}
      </ListGroup>
      <LessonBlocks blocks={item.lesson} />
    </>
  );
}

export function StartMockButton({item}: MockProps): ReactElement {
  const {t} = useTranslation('interviews');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasOpenAttempt = useResumableAttemptId(item.id) !== undefined;

  function startInterview() {
    // In practice mode, an answer that is redone from the report replaces the first one.
    const {attemptId} = dispatch(startAttempt({item, mode: 'practice'})).payload;
    navigation.navigate('MockInterview', {attemptId});
  }

  return (
    <Button
      variant={hasOpenAttempt ? 'secondary' : 'primary'}
      label={t(hasOpenAttempt ? 'intro.startAgain' : 'tab.start')}
      onPress={startInterview}
    />
  );
}
