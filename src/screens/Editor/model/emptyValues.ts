import type {Schemas} from '../../../api/types';
import type {Section} from '../../../utils/sections';

export const EMPTY_TRACK: Schemas['Track'] = {
  voices: {},
  lines: [],
  mediaKey: null,
  durationMs: null,
  waveform: [],
};

export const EMPTY_LINE: Schemas['TrackLine'] = {
  speaker: '',
  text: '',
  spokenText: null,
  pauseAfterSeconds: null,
  startMs: null,
  endMs: null,
};

export const EMPTY_PASSAGE: Schemas['Passage'] = {
  title: '',
  paragraphs: [],
  isLettered: false,
  glosses: [],
};

export const EMPTY_FIGURE: Schemas['Figure'] = {
  type: 'bar',
  title: '',
  description: '',
  unit: '',
  categories: [],
  series: [],
  height: 70,
  shapes: [],
};

export const EMPTY_BODY: Schemas['QuestionBody'] = {
  style: 'text',
  title: '',
  lines: [''],
  rows: [],
};

export const EMPTY_SOLUTION: Schemas['Solution'] = {
  answerKey: [],
  acceptedText: null,
  explanation: '',
  evidence: null,
};

export const EMPTY_QUESTION: Schemas['QuestionDocument'] = {
  type: 'mcq',
  taskType: 'multiple_choice',
  prompt: '',
  body: null,
  figure: null,
  audio: null,
  options: [],
  blanks: [],
  selectionCount: null,
  wordLimit: null,
  allowsNumber: false,
  isFraction: false,
  minWordCount: null,
  prepSec: 0,
  respSec: null,
  referenceText: null,
  rubricCriteria: [],
  solutions: [],
  sampleAnswer: null,
  sampleAudio: null,
};

export const EMPTY_DOCUMENT: Schemas['ItemDocument'] = {
  kind: 'test',
  format: null,
  title: '',
  description: '',
  exam: null,
  interviewType: null,
  section: null,
  topic: '',
  genre: null,
  tier: 'basic',
  isFreeSample: false,
  passage: null,
  audio: null,
  video: null,
  thumbnailKey: null,
  lesson: [],
  words: [],
  authoredOn: null,
  releaseDay: null,
  sections: [],
};

export const EMPTY_ENTRY: Schemas['LexiconEntryDocument'] = {
  key: '',
  word: '',
  partOfSpeech: null,
  ipa: null,
  definition: '',
  examples: [''],
  translations: {zh: '', hi: '', es: '', ar: '', ko: ''},
};

export function createPart(section: Section): Schemas['PartDocument'] {
  return {
    title: '',
    instructions: '',
    passage: section === 'reading' ? EMPTY_PASSAGE : null,
    audio: section === 'listening' ? EMPTY_TRACK : null,
    figure: null,
    previewSeconds: 0,
    source: null,
    questions: [],
  };
}

export function createSection(section: Section): Schemas['SectionDocument'] {
  return {
    section,
    title: '',
    instructions: '',
    durationSeconds: null,
    parts: [createPart(section)],
  };
}
