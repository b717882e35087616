import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {Badge} from '../../atoms/Badge';
import {Card} from '../../atoms/Card';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {TextField} from '../../molecules/TextField';
import {UNASSISTED_INPUT_PROPS} from './AnswerInput';
import {QuestionBodyView} from './QuestionBodyView';
import type {QuestionProps} from './questionProps';
import {countWords} from './responses';

const MAX_ESSAY_LENGTH = 20_000;

/** The field scrolls by itself at a height that fits above the keyboard, so the caret stays visible. */
const FIELD_HEIGHT_RATIO = 0.3;

export function EssayQuestion({question, response, onChange, review}: QuestionProps): ReactElement {
  const {t} = useTranslation('tests');
  const {height} = useWindowDimensions();
  const text = response?.text ?? '';
  return (
    <>
      <QuestionBodyView body={question.body} />
      <Column gap="sm">
        <Row gap="sm" justify="space-between">
          <Text variant="label">{t('question.yourAnswer')}</Text>
          <WordCount count={countWords(text)} minimum={question.minWordCount} />
        </Row>
        {review ? (
          <Card>
            <Text selectable color={text ? 'text' : 'textSecondary'}>
              {text || t('status.unanswered')}
            </Text>
          </Card>
        ) : (
          <TextField
            {...UNASSISTED_INPUT_PROPS}
            label={t('question.yourAnswer')}
            isLabelHidden
            placeholder={t('question.essayPlaceholder')}
            hint={t(text.length < MAX_ESSAY_LENGTH ? 'question.autosave' : 'question.essayLimit')}
            multiline
            maxLength={MAX_ESSAY_LENGTH}
            value={text}
            onChangeText={nextText => onChange?.({text: nextText})}
            style={{height: height * FIELD_HEIGHT_RATIO}}
          />
        )}
      </Column>
    </>
  );
}

function WordCount({count, minimum}: {count: number; minimum: number | null}) {
  const {t} = useTranslation(['tests', 'common']);
  if (minimum !== null && count < minimum) {
    return (
      <Badge
        tone={count === 0 ? 'neutral' : 'warning'}
        label={t('question.wordsOfMinimum', {wordCount: count, minimum})}
      />
    );
  }
  const label = t('common:wordCount', {count});
  return minimum === null ? (
    <Badge tone="neutral" label={label} />
  ) : (
    <Badge tone="success" icon={Check} label={label} />
  );
}
