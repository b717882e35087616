import Mic from 'lucide-react-native/icons/mic';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {ListRow} from '../../../components/molecules/ListRow';
import {SpeakButton} from '../../../components/molecules/SpeakButton';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {createStyles} from '../../../theme/createStyles';

/** A flagged phoneme. Its sheet explains the sound and starts a drill with the learner's words. */
export function PhonemeRow({phoneme}: {phoneme: Schemas['FlaggedPhoneme']}): ReactElement {
  const {t} = useTranslation('progress');
  const navigation = useAppNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {ipa, words} = phoneme;

  function startDrill() {
    const {attemptId, questionId} = phoneme.recording;
    setIsSheetVisible(false);
    navigation.navigate('RecordAnswer', {attemptId, questionId, referenceText: phoneme.drillText});
  }

  return (
    <>
      <ListRow
        leading={<PhonemeTile ipa={ipa} />}
        title={t('phonemes.name', {word: words[0] ?? ''})}
        subtitle={t('phonemes.flaggedCount', {count: phoneme.answerCount})}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('phonemes.sheetTitle')}
        footer={<Button icon={Mic} label={t('phonemes.practise')} onPress={startDrill} />}
        onClose={() => setIsSheetVisible(false)}
      >
        <Row gap="md">
          <PhonemeTile ipa={ipa} />
          <Column flex={1}>
            <Text>{phoneme.tip}</Text>
          </Column>
        </Row>
        <Card variant="muted" gap="xs">
          <Text variant="caption" color="textSecondary">
            {t('phonemes.words')}
          </Text>
          <Row wrap gap="sm">
            {words.map(word => (
              <SpeakButton key={word} text={word} caption={word} />
            ))}
          </Row>
        </Card>
      </BottomSheet>
    </>
  );
}

function PhonemeTile({ipa}: {ipa: string}) {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.tile}>
      <Text variant="label" font="system" weight="semibold" tone="speaking">{`/${ipa}/`}</Text>
    </Column>
  );
}

const useStyles = createStyles(({radii, sizes, tones}) => ({
  tile: {
    minWidth: sizes.tile,
    minHeight: sizes.tile,
    borderRadius: radii.tile,
    backgroundColor: tones.speaking.background,
  },
}));
