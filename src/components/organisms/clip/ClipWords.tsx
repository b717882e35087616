import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Schemas} from '../../../api/types';
import {spacing} from '../../../theme/metrics';
import {IconButton} from '../../atoms/IconButton';
import {Column, Row} from '../../atoms/Layout';
import {ListGroup} from '../../molecules/ListGroup';
import {ListRow} from '../../molecules/ListRow';
import {SectionHeading} from '../../molecules/SectionHeading';
import {findLineWithWord} from '../passage/passageText';
import type {WordSelection} from '../TranslationPanel';

type ClipWordsProps = {
  item: Schemas['ItemDetail'];
  onPlay: (line: Schemas['TrackLine']) => void;
  onSelect: (selection: WordSelection) => void;
};

export function ClipWords({item, onPlay, onSelect}: ClipWordsProps): ReactElement {
  const {t} = useTranslation('media');

  return (
    <>
      <SectionHeading title={t('player.words')} />
      <ListGroup>
        {item.lexicon.map(entry => {
          const line = findLineWithWord(item.video?.lines ?? [], entry);
          return (
            <Row key={entry.key} style={styles.word}>
              <Column flex={1}>
                <ListRow
                  title={entry.word}
                  subtitle={entry.definition}
                  trailing={null}
                  onPress={() => onSelect({entry, sentence: line?.text ?? ''})}
                />
              </Column>
              {line && (
                <IconButton
                  icon={Play}
                  label={t('player.playWord', {word: entry.word})}
                  onPress={() => onPlay(line)}
                />
              )}
            </Row>
          );
        })}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({word: {paddingRight: spacing.md}});
