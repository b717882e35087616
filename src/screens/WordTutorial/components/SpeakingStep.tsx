import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {findMediaLink} from '../../../api/media';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Illustration} from '../../../components/atoms/Illustration';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {PlayButton} from '../../../components/molecules/PlayButton';
import {ExampleText} from '../../../components/organisms/words/ExampleText';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useMediaUri} from '../../../hooks/useMediaUri';
import {useTutorialRecorder} from '../../../hooks/useTutorialRecorder';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {selectLatestRecording} from '../../../store/attemptsSlice';
import {useAppSelector} from '../../../store/hooks';

type SpeakingStepProps = {item: Schemas['ItemDetail']; question: Schemas['QuestionView']};

export function SpeakingStep({item, question}: SpeakingStepProps): ReactElement {
  const {t} = useTranslation('words', {keyPrefix: 'tutorial'});
  const navigation = useAppNavigation();
  const {isShort} = useWindowClass();
  const track = question.audio ?? question.sampleAudio;
  const media = useMediaUri(findMediaLink(item.media, track?.mediaKey), {itemId: item.id});
  const {attemptId, openRecorder} = useTutorialRecorder(item, question.id);
  const responseId = useAppSelector(
    state => selectLatestRecording(state, attemptId ?? '', question.id)?.id,
  );

  return (
    <>
      <Column gap="xs" align="center">
        {!isShort && <Illustration name="microphone" />}
        <Text role="heading" variant="heading">
          {t('speak')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('speakMessage')}
        </Text>
      </Column>
      <HeroCard gap="lg">
        <Row gap="md">
          <Column flex={1}>
            <ExampleText
              variant={isShort ? 'label' : 'heading'}
              weight="regular"
              text={question.referenceText ?? question.prompt}
              entries={item.lexicon}
            />
          </Column>
          {track && <PlayButton {...media} label={t('play')} />}
        </Row>
        <Button
          variant={responseId ? 'secondary' : 'primary'}
          icon={Mic}
          label={t(responseId ? 'recordAgain' : 'record')}
          onPress={() => openRecorder()}
        />
      </HeroCard>
      {attemptId !== undefined && responseId !== undefined && (
        <Button
          label={t('feedback')}
          onPress={() => navigation.navigate('SpeakingFeedback', {attemptId, responseId})}
        />
      )}
    </>
  );
}
