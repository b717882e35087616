import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {MistakeReviewRow} from '../../../components/organisms/MistakeReviewRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {Goal} from '../../../utils/profileOptions';
import {PhonemeRow} from './PhonemeRow';

type NextStepsProps = {
  goal: Goal;
  mistakeCount: number;
  speaking: Schemas['SpeakingTrends'] | undefined;
};

export function NextSteps({goal, mistakeCount, speaking}: NextStepsProps): ReactElement | null {
  const {t} = useTranslation('progress');
  const navigation = useAppNavigation();
  const phonemes = speaking?.phonemes ?? [];
  // Free speech flags whole words only. Reading them aloud is what finds the phonemes.
  const drill = phonemes.length === 0 ? speaking?.drillRecording : null;
  if (mistakeCount === 0 && phonemes.length === 0 && !drill) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('nextSteps')} />
      <ListGroup>
        {mistakeCount > 0 && <MistakeReviewRow goal={goal} mistakeCount={mistakeCount} />}
        {phonemes.map(phoneme => (
          <PhonemeRow key={phoneme.ipa} phoneme={phoneme} />
        ))}
        {drill && (
          <ListRow
            icon={Mic}
            tone="speaking"
            title={t('phonemes.drill')}
            subtitle={t('phonemes.drillMessage')}
            onPress={() =>
              navigation.navigate('WordDrill', {
                attemptId: drill.attemptId,
                responseId: drill.responseId,
              })
            }
          />
        )}
      </ListGroup>
    </>
  );
}
