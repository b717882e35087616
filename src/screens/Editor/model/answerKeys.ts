import type {Schemas} from '../../../api/types';
import {replaceEntry} from '../../../components/organisms/question/responses';
import {toggleValue} from '../../../utils/toggleValue';
import {EMPTY_SOLUTION} from './emptyValues';
import {removeEntry} from './field';
import {listBlankNumbers, renumberBlanks} from './questionBody';

type Question = Schemas['QuestionDocument'];

/** In an answer key, a blank whose correct option is not chosen yet. */
const NO_CHOICE = -1;
const NEW_BLANK_INDEX = -1;

export function listCorrectIndexes(question: Question): number[] {
  return question.solutions.flatMap(solution => solution.answerKey);
}

export function hasOptionsPerBlank({type, taskType, blanks}: Question): boolean {
  return (
    type === 'blank_choice' &&
    (taskType === 'text_completion' || blanks.some(blank => blank.options.length > 0))
  );
}

/** Whether all the blanks together earn one mark, so that one solution holds every choice. */
export function hasJointSolution(question: Question): boolean {
  const {type, solutions, blanks} = question;
  return (
    solutions.length === 1 &&
    (type === 'ordering' || blanks.length > 1 || hasOptionsPerBlank(question))
  );
}

function setJointKey(question: Question, answerKey: number[]): Question {
  return {...question, solutions: [{...EMPTY_SOLUTION, ...question.solutions[0], answerKey}]};
}

function setCorrectOptions(question: Question, indexes: number[]): Question {
  const {solutions, taskType, selectionCount} = question;
  const hasMarkPerOption =
    solutions.length > 1 ||
    (taskType === 'multiple_answers' && listCorrectIndexes(question).length <= 1);
  const counted = {
    ...question,
    selectionCount: hasMarkPerOption || selectionCount !== null ? indexes.length : null,
  };
  if (!hasMarkPerOption || indexes.length === 0) {
    return setJointKey(counted, indexes);
  }
  const findSolution = (index: number) =>
    solutions.find(({answerKey}) => answerKey.length === 0 || answerKey.includes(index));
  return {
    ...counted,
    solutions: indexes.map(index => ({
      ...EMPTY_SOLUTION,
      ...findSolution(index),
      answerKey: [index],
    })),
  };
}

export function toggleCorrectOption(question: Question, index: number): Question {
  return question.type === 'mcq'
    ? setJointKey(question, [index])
    : setCorrectOptions(
        question,
        toggleValue(listCorrectIndexes(question), index).sort((first, second) => first - second),
      );
}

export function listBlankChoices(question: Question): number[] {
  return hasJointSolution(question)
    ? listCorrectIndexes(question)
    : question.solutions.map(({answerKey}) => answerKey[0] ?? NO_CHOICE);
}

function setBlankChoices(question: Question, choices: number[]): Question {
  if (hasJointSolution(question)) {
    return setJointKey(question, choices);
  }
  return {
    ...question,
    solutions: choices.map((choice, index) => ({
      ...EMPTY_SOLUTION,
      ...question.solutions[index],
      answerKey: [choice],
    })),
  };
}

export function setBlankChoice(question: Question, blankIndex: number, choice: number): Question {
  return setBlankChoices(question, replaceEntry(listBlankChoices(question), blankIndex, choice));
}

function shiftChoice(choice: number, removedIndex: number): number {
  if (choice === removedIndex) {
    return NO_CHOICE;
  }
  return choice > removedIndex ? choice - 1 : choice;
}

/** The answer key keeps pointing at the same texts. */
export function removeOption(question: Question, index: number): Question {
  const shortened = {...question, options: removeEntry(question.options, index)};
  if (question.type === 'blank_choice' || question.type === 'ordering') {
    return setBlankChoices(
      shortened,
      listBlankChoices(question).map(choice => shiftChoice(choice, index)),
    );
  }
  const solutions = question.solutions.map(solution => ({
    ...solution,
    answerKey: solution.answerKey.map(choice => shiftChoice(choice, index)),
  }));
  const shifted = {...shortened, solutions};
  return setCorrectOptions(
    shifted,
    listCorrectIndexes(shifted).filter(choice => choice !== NO_CHOICE),
  );
}

export function removeBlankOption(question: Question, blankIndex: number, index: number): Question {
  const blanks = question.blanks.map((blank, otherIndex) =>
    otherIndex === blankIndex ? {...blank, options: removeEntry(blank.options, index)} : blank,
  );
  const choice = listBlankChoices(question)[blankIndex] ?? NO_CHOICE;
  return setBlankChoice({...question, blanks}, blankIndex, shiftChoice(choice, index));
}

/** Keeps the blanks at `indexes`, in that order, with their answers. An unknown index adds one. */
function arrangeBlanks(question: Question, indexes: number[]): Question {
  const pickEntries = <Entry>(entries: Entry[], emptyEntry: Entry) =>
    indexes.map(index => entries[index] ?? emptyEntry);
  const emptyBlank = {label: '', options: hasOptionsPerBlank(question) ? ['', '', ''] : []};
  const blanks = question.type === 'blank_choice' ? pickEntries(question.blanks, emptyBlank) : [];
  return hasJointSolution(question)
    ? setJointKey({...question, blanks}, pickEntries(listCorrectIndexes(question), NO_CHOICE))
    : {...question, blanks, solutions: pickEntries(question.solutions, EMPTY_SOLUTION)};
}

export function addBlankRow(question: Question): Question {
  return arrangeBlanks(question, [...question.blanks.keys(), NEW_BLANK_INDEX]);
}

export function removeBlankRow(question: Question, index: number): Question {
  return arrangeBlanks(question, removeEntry([...question.blanks.keys()], index));
}

/** After a change to the body, numbers its markers in order and moves each answer with its blank. */
export function synchronizeBlanks(question: Question, previousQuestion: Question): Question {
  const numbers = listBlankNumbers(question.body);
  const renumbered = {...question, body: question.body && renumberBlanks(question.body)};
  const hasAnswerPerBlank = ['cloze', 'blank_choice', 'ordering'].includes(question.type);
  const usesMarkers = numbers.length > 0 || listBlankNumbers(previousQuestion.body).length > 0;
  return hasAnswerPerBlank && usesMarkers
    ? arrangeBlanks(
        renumbered,
        numbers.map(number => number - 1),
      )
    : renumbered;
}
