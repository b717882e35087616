import type {Schemas} from '../../src/api/types';
import {createId} from '../../src/utils/createId';
import {MEDIA_BYTE_COUNT} from '../fakeStorage';

export function createMediaLink(overrides = {}): Schemas['MediaLink'] {
  const key = overrides.key ?? 'audio/lecture.m4a';
  return {
    key,
    url: `/media/${key}?token=first`,
    expiresAt: '2100-01-01T00:00:00Z',
    byteCount: MEDIA_BYTE_COUNT,
    ...overrides,
  };
}

export function createTrack(overrides = {}): Schemas['Track'] {
  return {
    voices: {},
    lines: [],
    mediaKey: 'audio/lecture.m4a',
    durationMs: 60_000,
    waveform: [20, 80, 50],
    ...overrides,
  };
}

export function createQuestion(overrides = {}): Schemas['QuestionView'] {
  return {
    id: createId(),
    type: 'mcq',
    taskType: 'multiple_choice',
    prompt: 'Why do bees dance?',
    options: ['To share a location', 'To keep warm', 'To attract a mate'],
    body: null,
    figure: null,
    audio: null,
    blanks: [],
    blankLengths: [],
    selectionCount: null,
    wordLimit: null,
    allowsNumber: false,
    isFraction: false,
    minWordCount: null,
    prepSec: 0,
    respSec: null,
    referenceText: null,
    rubricCriteria: [],
    firstNumber: 1,
    markCount: 1,
    sampleAnswer: null,
    sampleAudio: null,
    ...overrides,
  };
}

export function createPart(overrides = {}): Schemas['PartView'] {
  return {
    title: '',
    instructions: '',
    passage: null,
    audio: null,
    figure: null,
    previewSeconds: 0,
    questions: [createQuestion()],
    ...overrides,
  };
}

export function createSection(overrides = {}): Schemas['SectionView'] {
  return {
    section: 'reading',
    title: '',
    instructions: '',
    durationSeconds: 600,
    allowsBackNavigation: true,
    parts: [createPart()],
    ...overrides,
  };
}

export function createItemSummary(overrides = {}): Schemas['ItemSummary'] {
  return {
    id: createId(),
    revisionId: createId(),
    kind: 'test',
    format: 'topical',
    title: 'How bees communicate',
    description: '',
    exam: 'ielts',
    goal: 'ielts',
    interviewType: null,
    section: 'reading',
    topic: 'Nature',
    genre: null,
    tier: 'basic',
    isFreeSample: false,
    isLocked: false,
    publishedAt: '2026-01-05T08:00:00Z',
    durationSeconds: 600,
    questionCount: 1,
    wordCount: 0,
    taskTypes: ['multiple_choice'],
    thumbnailUrl: null,
    ...overrides,
  };
}

export function createItem(overrides = {}): Schemas['ItemDetail'] {
  return {
    ...createItemSummary(),
    passage: null,
    audio: null,
    video: null,
    thumbnailKey: null,
    lesson: [],
    words: [],
    sections: [createSection()],
    cards: [],
    lexicon: [],
    media: [],
    ...overrides,
  };
}

export function createCataloguePage(overrides = {}): Schemas['CataloguePage'] {
  return {
    items: [],
    removedItemIds: [],
    nextSince: '2026-01-05T08:00:00Z',
    hasMore: false,
    accessLevel: 'free',
    ...overrides,
  };
}
