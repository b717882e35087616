import type {Schemas} from '../../src/api/types';

export function createBody(overrides = {}): Schemas['QuestionBody'] {
  return {style: 'text', title: '', lines: [], rows: [], ...overrides};
}

export function createSolution(overrides = {}): Schemas['Solution'] {
  return {answerKey: [], acceptedText: null, explanation: '', evidence: null, ...overrides};
}

export function createQuestionReview(question, overrides = {}): Schemas['QuestionReview'] {
  return {
    questionId: question.id,
    responseId: null,
    solutions: [],
    marks: [],
    bandOrScore: null,
    sampleAnswer: null,
    sampleAudio: null,
    ...overrides,
  };
}

export function createFigure(overrides = {}): Schemas['Figure'] {
  return {
    type: 'bar',
    title: 'Journeys to campus',
    description: '',
    unit: '%',
    categories: ['Car', 'Bus'],
    series: [{name: '2025', values: [18, 33]}],
    height: 70,
    shapes: [],
    ...overrides,
  };
}

export function createPassage(overrides = {}): Schemas['Passage'] {
  return {
    title: 'The first public libraries',
    paragraphs: ['Books were chained to desks. Reformers advocated free reading rooms.'],
    isLettered: false,
    glosses: ['advocate-verb'],
    ...overrides,
  };
}

/** The entry for the glossed word of `createPassage`. */
export function createGloss(overrides = {}): Schemas['LexiconEntryView'] {
  return {
    key: 'advocate-verb',
    word: 'advocate',
    partOfSpeech: 'verb',
    ipa: 'ˈædvəkeɪt',
    definition: 'To support an idea in public.',
    examples: [],
    forms: ['advocate', 'advocated', 'advocates'],
    translations: {zh: '提倡', hi: 'वकालत करना', es: 'abogar por', ar: 'يناصر', ko: '옹호하다'},
    ...overrides,
  };
}
