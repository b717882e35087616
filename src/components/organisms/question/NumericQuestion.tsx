import Diff from 'lucide-react-native/icons/diff';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {Card} from '../../atoms/Card';
import {IconButton} from '../../atoms/IconButton';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {AnswerInput} from './AnswerInput';
import {getBlankStatus} from './answerStatus';
import {BlankSlot} from './BlankSlot';
import {normalizeNumericInput, toggleSign} from './numericInput';
import {QuestionBodyView} from './QuestionBodyView';
import type {QuestionProps} from './questionProps';
import {getBlankTexts, replaceEntry} from './responses';

const MAX_NUMBER_LENGTH = 12;
const FIELD_WIDTH = 160;

/** One box for a number, or two for a fraction. */
export function NumericQuestion({
  question,
  response,
  onChange,
  review,
}: QuestionProps): ReactElement {
  const {t} = useTranslation('tests');
  const styles = useStyles();
  const texts = getBlankTexts(question, response);
  const labels = question.isFraction
    ? [t('question.numerator'), t('question.denominator')]
    : [t('question.yourAnswer')];

  function renderField(label: string, index: number) {
    const text = texts[index] ?? '';
    if (review) {
      return (
        <BlankSlot
          status={getBlankStatus(text !== '', review.marks[0])}
          text={text}
          placeholder={t('status.unanswered')}
        />
      );
    }
    return (
      <NumberField
        label={label}
        text={text}
        isInteger={question.isFraction}
        onChange={nextText => onChange?.({blankTexts: replaceEntry(texts, index, nextText)})}
      />
    );
  }

  return (
    <>
      <QuestionBodyView body={question.body} />
      <Card gap="sm">
        <Text variant="labelSmall" color="textSecondary">
          {t('question.yourAnswer')}
        </Text>
        <Column gap="sm" style={review && styles.reviewedFields}>
          {labels.map((label, index) => (
            <Fragment key={label}>
              {index > 0 && <View style={styles.fractionBar} />}
              {renderField(label, index)}
            </Fragment>
          ))}
        </Column>
      </Card>
    </>
  );
}

interface NumberFieldProps {
  label: string;
  text: string;
  isInteger: boolean;
  onChange: (text: string) => void;
}

function NumberField({label, text, isInteger, onChange}: NumberFieldProps) {
  const {t} = useTranslation('tests');
  const styles = useStyles();
  return (
    <Row gap="sm">
      <AnswerInput
        aria-label={label}
        inputMode={isInteger ? 'numeric' : 'decimal'}
        maxLength={MAX_NUMBER_LENGTH}
        value={text}
        onChangeText={nextText => onChange(normalizeNumericInput(nextText))}
        containerStyle={styles.field}
        style={styles.number}
      />
      {/* The number keypads of iOS have no minus key. */}
      <IconButton
        icon={Diff}
        label={t('question.changeSign', {label})}
        onPress={() => onChange(toggleSign(text))}
      />
    </Row>
  );
}

const useStyles = createStyles(({colors, sizes, typography}) => ({
  field: {width: FIELD_WIDTH, minHeight: sizes.field, marginHorizontal: 0},
  number: {textAlign: 'center', fontSize: typography.heading.fontSize},
  reviewedFields: {width: FIELD_WIDTH},
  fractionBar: {width: FIELD_WIDTH, height: 2, backgroundColor: colors.text},
}));
