import type {Schemas} from '../../../api/types';
import type {Exam} from '../../../utils/exams';
import type {Section} from '../../../utils/sections';
import {hasOptionsPerBlank, synchronizeBlanks} from './answerKeys';
import {EMPTY_BODY, EMPTY_FIGURE, EMPTY_QUESTION, EMPTY_SOLUTION, EMPTY_TRACK} from './emptyValues';
import {changeBodyLayout} from './questionBody';

type Question = Schemas['QuestionDocument'];
type QuestionType = Question['type'];
export type TaskType = Question['taskType'];

/** `types` are the ways in which the task can be answered; the first is the default. */
type Template = Partial<Question> & {types: [QuestionType, ...QuestionType[]]};

function createBody(style: Schemas['QuestionBody']['style']) {
  return changeBodyLayout(EMPTY_BODY, style);
}

const CHOICE: Template = {types: ['mcq', 'multi']};
const MATCHING: Template = {types: ['blank_choice']};
const COMPLETION: Template = {types: ['cloze', 'blank_choice'], body: EMPTY_BODY};
const DRAWING: Schemas['Figure'] = {...EMPTY_FIGURE, type: 'drawing'};

const TEMPLATES: Record<TaskType, Template> = {
  multiple_choice: {types: ['mcq']},
  multiple_answers: {types: ['multi']},
  true_false_not_given: {types: ['mcq'], options: ['True', 'False', 'Not Given']},
  yes_no_not_given: {types: ['mcq'], options: ['Yes', 'No', 'Not Given']},
  matching_headings: MATCHING,
  matching_information: MATCHING,
  matching_features: MATCHING,
  matching_sentence_endings: MATCHING,
  form_completion: {...COMPLETION, body: createBody('form')},
  note_completion: {...COMPLETION, body: createBody('notes')},
  table_completion: {...COMPLETION, body: createBody('table')},
  flow_chart_completion: {...COMPLETION, body: createBody('flow_chart')},
  summary_completion: COMPLETION,
  sentence_completion: COMPLETION,
  short_answer: {types: ['cloze'], body: EMPTY_BODY},
  map_labelling: {types: ['blank_choice', 'cloze'], figure: DRAWING},
  diagram_labelling: {...COMPLETION, figure: DRAWING},
  chart_description: {types: ['essay'], minWordCount: 150, figure: EMPTY_FIGURE},
  essay: {types: ['essay'], minWordCount: 250},
  familiar_topic: {types: ['speaking'], respSec: 30},
  cue_card: {types: ['speaking'], prepSec: 60, respSec: 120, body: createBody('notes')},
  discussion: {types: ['speaking'], respSec: 60},
  complete_the_words: {types: ['cloze'], body: EMPTY_BODY},
  read_in_daily_life: CHOICE,
  academic_passage: CHOICE,
  choose_a_response: {types: ['mcq'], respSec: 20, audio: EMPTY_TRACK},
  conversation: {...CHOICE, respSec: 20},
  announcement: {...CHOICE, respSec: 20},
  academic_talk: {...CHOICE, respSec: 30},
  build_a_sentence: {types: ['ordering'], body: {...EMPTY_BODY, lines: ['', '']}},
  email: {types: ['essay'], respSec: 420, body: createBody('notes')},
  academic_discussion: {
    types: ['essay'],
    minWordCount: 100,
    respSec: 600,
    body: createBody('posts'),
  },
  listen_and_repeat: {types: ['speaking'], respSec: 8, audio: EMPTY_TRACK},
  take_an_interview: {types: ['speaking'], respSec: 45},
  prepared_speaking: {types: ['speaking'], prepSec: 15, respSec: 45},
  text_completion: {types: ['mcq', 'blank_choice'], body: EMPTY_BODY},
  sentence_equivalence: {types: ['multi'], selectionCount: 2, body: EMPTY_BODY},
  reading_comprehension: CHOICE,
  select_a_sentence: {types: ['mcq']},
  quantitative_comparison: {
    types: ['mcq'],
    body: createBody('comparison'),
    options: [
      'Quantity A is greater',
      'Quantity B is greater',
      'The two quantities are equal',
      'The relationship cannot be determined',
    ],
  },
  problem_solving: CHOICE,
  numeric_entry: {types: ['numeric']},
  data_interpretation: {types: ['mcq', 'multi', 'numeric']},
  issue_essay: {types: ['essay']},
  interview_question: {types: ['speaking'], respSec: 60},
  read_aloud: {types: ['speaking'], respSec: 20},
};

const IELTS_TASKS: TaskType[] = [
  'multiple_choice',
  'multiple_answers',
  'matching_features',
  'note_completion',
  'table_completion',
  'flow_chart_completion',
  'summary_completion',
  'sentence_completion',
  'short_answer',
  'diagram_labelling',
];

const TASK_TYPES: Record<Exam | 'tutorial', Partial<Record<Section, TaskType[]>>> = {
  ielts: {
    listening: [...IELTS_TASKS, 'form_completion', 'map_labelling'],
    reading: [
      'true_false_not_given',
      'yes_no_not_given',
      'matching_headings',
      'matching_information',
      'matching_sentence_endings',
      ...IELTS_TASKS,
    ],
    writing: ['chart_description', 'essay'],
    speaking: ['familiar_topic', 'cue_card', 'discussion'],
  },
  toefl: {
    listening: ['choose_a_response', 'conversation', 'announcement', 'academic_talk'],
    reading: ['complete_the_words', 'read_in_daily_life', 'academic_passage'],
    writing: ['build_a_sentence', 'email', 'academic_discussion'],
    speaking: ['listen_and_repeat', 'take_an_interview', 'prepared_speaking'],
  },
  gre: {
    verbal: [
      'text_completion',
      'sentence_equivalence',
      'reading_comprehension',
      'select_a_sentence',
    ],
    quant: ['quantitative_comparison', 'problem_solving', 'numeric_entry', 'data_interpretation'],
    writing: ['issue_essay'],
  },
  tutorial: {interview: ['interview_question'], vocabulary: ['read_aloud']},
};

export function listTaskTypes(exam: Exam | null, section: Section): TaskType[] {
  return (exam && TASK_TYPES[exam][section]) ?? TASK_TYPES.tutorial[section] ?? ['multiple_choice'];
}

export function listQuestionTypes(taskType: TaskType): QuestionType[] {
  return TEMPLATES[taskType].types;
}

export function createQuestion(
  taskType: TaskType,
  type: QuestionType = TEMPLATES[taskType].types[0],
): Question {
  const {types, ...fields} = TEMPLATES[taskType];
  const hasOptions = ['mcq', 'multi', 'blank_choice', 'ordering'].includes(type);
  const question = {
    ...EMPTY_QUESTION,
    options: hasOptions ? ['', '', ''] : [],
    ...fields,
    taskType,
    type,
  };
  if (hasOptionsPerBlank(question)) {
    return {...question, options: [], solutions: [EMPTY_SOLUTION]};
  }
  const hasOneSolution = ['mcq', 'multi', 'ordering', 'numeric'].includes(type);
  return {...question, solutions: hasOneSolution ? [EMPTY_SOLUTION] : []};
}

/** Keeps the question's texts. Its answer key starts again if it is now answered in another way. */
export function convertQuestion(
  question: Question,
  taskType: TaskType,
  type: QuestionType = question.type,
): Question {
  const template = createQuestion(
    taskType,
    listQuestionTypes(taskType).find(allowedType => allowedType === type),
  );
  const {prompt, figure, audio} = question;
  const hasTypedOptions = template.options.length > 0 && question.options.some(Boolean);
  const options =
    TEMPLATES[taskType].options ?? (hasTypedOptions ? question.options : template.options);
  const body = question.body ?? template.body;
  return template.type === question.type
    ? {...question, taskType, options, body}
    : synchronizeBlanks({...template, prompt, figure, audio, options, body}, template);
}
