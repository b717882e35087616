import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Snail from 'lucide-react-native/icons/snail';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/atoms/Card';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {Notice} from '../../../components/molecules/Notice';
import {SpeakButton} from '../../../components/molecules/SpeakButton';
import type {SpokenWord} from '../../../components/organisms/feedback/spokenWords';
import {WordIpa} from '../../../components/organisms/feedback/WordIpa';
import {createStyles} from '../../../theme/createStyles';

const WORD_PATTERN = /([\w'’-]+)/;

type DrillCardProps = {
  drill: Schemas['PronunciationDrill'];
  originalWord: SpokenWord | undefined;
  isRecording: boolean;
};

export function DrillCard({
  drill: {word, sentence},
  originalWord,
  isRecording,
}: DrillCardProps): ReactElement {
  const {t} = useTranslation('feedback', {keyPrefix: 'drill'});
  const styles = useStyles();
  const tip = originalWord?.weakestPhoneme?.tip;
  return (
    <Card gap="md">
      <Row wrap gap="sm" align="baseline">
        <Text role="heading" variant="title">
          {word}
        </Text>
        {originalWord && <WordIpa word={originalWord} />}
      </Row>
      <Column gap="xxs">
        <Text variant="caption" color="textSecondary">
          {t('instructions')}
        </Text>
        <Text variant="passage">
          {sentence.split(WORD_PATTERN).map((token, index) =>
            token.toLowerCase() === word.toLowerCase() ? (
              <Text key={index} weight="bold" color="onAccent" style={styles.target}>
                {token}
              </Text>
            ) : (
              token
            ),
          )}
        </Text>
        {!isRecording && (
          <Row wrap gap="sm">
            <SpeakButton text={sentence} caption={t('listen')} />
            <SpeakButton text={sentence} caption={t('slow')} icon={Snail} isSlow />
          </Row>
        )}
      </Column>
      {tip !== undefined && !isRecording && (
        <Notice tone="neutral" icon={Lightbulb} message={tip} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  target: {backgroundColor: colors.accentSoft},
}));
