import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useWindowClass} from '../../../hooks/useWindowClass';
import {Column} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {getInstruction} from './instructions';
import type {Question} from './questionProps';
import {RichText} from './RichText';

/** A longer prompt at heading size would push the answer area off a small screen. */
const MAX_HEADING_LENGTH = 90;
/** A longer prompt is a paragraph, which is hard to read in a heavy weight. */
const MAX_SEMIBOLD_LENGTH = 180;

export function QuestionPrompt({question}: {question: Question}): ReactElement {
  const {t} = useTranslation('tests');
  const instruction = getInstruction(question, t);
  const {isNarrow} = useWindowClass();
  const variant = isNarrow || question.prompt.length > MAX_HEADING_LENGTH ? 'label' : 'heading';
  return (
    <Column gap="xs">
      {question.prompt.split(/\n+/).map((line, index) => (
        <RichText
          key={index}
          role={index === 0 ? 'heading' : undefined}
          text={line}
          variant={variant}
          weight={question.prompt.length > MAX_SEMIBOLD_LENGTH ? 'regular' : undefined}
        />
      ))}
      {instruction !== null && (
        <Text variant="labelSmall" weight="regular" color="textSecondary">
          {instruction}
        </Text>
      )}
    </Column>
  );
}
