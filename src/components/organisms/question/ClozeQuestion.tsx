import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import {getBlankStatus} from './answerStatus';
import {BlankSlot} from './BlankSlot';
import {ClozeInput} from './ClozeInput';
import {QuestionBodyView} from './QuestionBodyView';
import type {QuestionProps} from './questionProps';
import {getBlankTexts, replaceEntry} from './responses';

/** Typed blanks: whole words, or the missing letters of Complete the Words. */
export function ClozeQuestion({question, response, onChange, review}: QuestionProps): ReactElement {
  const {t} = useTranslation('tests');
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const texts = getBlankTexts(question, response);

  function renderBlank(blankIndex: number) {
    const text = texts[blankIndex] ?? '';
    const number = question.firstNumber + blankIndex;
    const letterCount = question.blankLengths[blankIndex];
    if (review) {
      const marker = letterCount === undefined ? String(number) : undefined;
      return (
        <BlankSlot
          status={getBlankStatus(text !== '', review.marks[blankIndex])}
          marker={marker}
          text={text}
        />
      );
    }

    const isLast = blankIndex === texts.length - 1;
    const focusNextInput = () => inputsRef.current[blankIndex + 1]?.focus();
    return (
      <ClozeInput
        ref={input => {
          inputsRef.current[blankIndex] = input;
        }}
        aria-label={t('question.number', {number})}
        questionNumber={number}
        letterCount={letterCount}
        value={text}
        enterKeyHint={isLast ? 'done' : 'next'}
        submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
        onContainerPress={() => inputsRef.current[blankIndex]?.focus()}
        onSubmitEditing={focusNextInput}
        onChangeText={nextText => {
          onChange?.({blankTexts: replaceEntry(texts, blankIndex, nextText)});
          if (nextText.length === letterCount) {
            focusNextInput();
          }
        }}
      />
    );
  }

  return <QuestionBodyView body={question.body} renderBlank={renderBlank} />;
}
