import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import type {LexiconEntry} from '../../../utils/wordCards';
import {Card} from '../../atoms/Card';
import {Icon} from '../../atoms/Icon';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {SpeakButton} from '../../molecules/SpeakButton';
import {ExampleText} from './ExampleText';

/** A point with one of these prefixes is a mistake or its correction. */
const CORRECTION_PATTERN = /^(Not|Say): (.+)/;

/** A word tutorial's usage notes, collocations and usual mistake. */
export function WordLesson({
  item,
}: {
  item: Pick<Schemas['ItemDetail'], 'lesson' | 'lexicon'>;
}): ReactElement {
  return (
    <>
      {item.lesson.map(({heading, text, points}, index) => (
        <Card key={index} gap="sm">
          <Text role="heading" variant="label">
            {heading}
          </Text>
          {text !== '' && <Text color="textSecondary">{text}</Text>}
          {points.length > 0 && (
            <Column gap="xs">
              {points.map(point => (
                <LessonPoint key={point} text={point} entries={item.lexicon} />
              ))}
            </Column>
          )}
        </Card>
      ))}
    </>
  );
}

function LessonPoint({text, entries}: {text: string; entries: LexiconEntry[]}) {
  const {t} = useTranslation('words', {keyPrefix: 'tutorial'});
  const [, prefix, sentence = text] = CORRECTION_PATTERN.exec(text) ?? [];
  const content = (
    <Column flex={1}>
      <ExampleText text={sentence} entries={entries} />
    </Column>
  );
  if (prefix === undefined) {
    return (
      <Row gap="sm">
        {content}
        <SpeakButton text={text} />
      </Row>
    );
  }
  const isCorrect = prefix === 'Say';
  const tone = isCorrect ? 'success' : 'error';
  return (
    <Card tone={tone} padding="md">
      <Row gap="sm">
        <Icon icon={isCorrect ? Check : X} tone={tone} label={t(isCorrect ? 'right' : 'wrong')} />
        {content}
      </Row>
    </Card>
  );
}
