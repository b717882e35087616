import type {Schemas} from '../../src/api/types';

const WORD_DURATION_MS = 500;

/** Gives each word of `transcript` 500 ms, and applies `overridesByWord` to the words it names. */
export function createSpokenWords(
  transcript: string,
  overridesByWord = {},
): Schemas['SpokenWord'][] {
  return transcript.split(' ').map((text, index) => {
    const word = text.replace(/[.,]/g, '');
    return {
      text,
      word,
      status: 'clear',
      startMs: index * WORD_DURATION_MS,
      endMs: (index + 1) * WORD_DURATION_MS,
      score: 88,
      ipa: null,
      phonemes: [],
      weakestPhoneme: null,
      ...overridesByWord[word],
    };
  });
}

export const MISPRONOUNCED_THREE = {
  status: 'mispronounced',
  score: 41,
  ipa: 'θriː',
  phonemes: [
    {ipa: 'θ', score: 22},
    {ipa: 'r', score: 71},
    {ipa: 'iː', score: 90},
  ],
  weakestPhoneme: {
    index: 0,
    ipa: 'θ',
    summary: 'The first sound was unclear',
    tip: 'Rest your tongue between your teeth and let the air flow.',
  },
};

export function createRevision(overrides = {}): Schemas['TextRevision'] {
  return {
    correctedText: 'Last year I went to Lisbon for three weeks. It was a very good experience.',
    rephrase: 'Last year I went to Lisbon for three weeks. It was a rewarding experience.',
    errorCount: 1,
    segments: [
      {original: 'Last year I ', change: null},
      {
        original: 'go',
        change: {
          replacement: 'went',
          kind: 'tense',
          reason: '“Last year” needs the past tense.',
          isError: true,
        },
      },
      {original: ' to Lisbon for three weeks. It was a ', change: null},
      {
        original: 'very good',
        change: {
          replacement: 'rewarding',
          kind: 'vocabulary',
          reason: 'A precise word shows more range.',
          isError: false,
        },
      },
      {original: ' experience.', change: null},
    ],
    ...overrides,
  };
}

export function createSpeakingFeedback(overrides = {}): Schemas['SpeakingFeedback'] {
  const transcript =
    overrides.transcript ??
    'Last year I go to Lisbon for three weeks. It was a very good experience.';
  return {
    transcriptSource: 'recognized',
    transcript,
    durationMs: 8000,
    pronunciation: 74,
    accuracy: 68,
    fluency: 81,
    vocabulary: 59,
    relevance: {score: 86, level: 'on_topic'},
    band: {exam: 'ielts', value: 6, low: 5.5, high: 6.5, maximum: 9, toeflBand: null},
    words: createSpokenWords(transcript, {three: {status: 'low_confidence', score: 41}}),
    flaggedWords: ['three'],
    measures: {
      wordCount: 15,
      wordsPerMinute: 120,
      syllablesPerMinute: 160,
      meanRunWords: 7.5,
      fillerCount: 0,
      pauses: [{startMs: 4000, endMs: 5000, isLong: true}],
      pace: [
        {startMs: 0, endMs: 4000, wordsPerMinute: 135},
        {startMs: 4000, endMs: 8000, wordsPerMinute: 105},
      ],
    },
    advice: [
      {
        category: 'language',
        title: 'Keep a story in the past tense',
        detail: 'The verb must match the time that you name.',
        quote: 'Last year I go to Lisbon',
        suggestion: 'Last year I went to Lisbon',
      },
    ],
    revision: createRevision(),
    drills: [{word: 'three', ipa: 'θriː', sentence: 'We stayed for three days.'}],
    ...overrides,
  };
}

export function createEssayEvaluation(overrides = {}): Schemas['EssayEvaluation'] {
  return {
    status: 'scored',
    languageScore: 3.2,
    bandOrScore: 6.5,
    scoreRange: {low: 6, high: 7},
    maximumScore: 9,
    wordCount: 212,
    criteria: [{name: 'Task response', score: 6, comment: 'Your position is clear.'}],
    checks: [{kind: 'length', isPassed: false, message: 'Write at least 250 words.'}],
    revision: createRevision(),
    advice: [],
    ...overrides,
  };
}

/** A finished evaluation without a result; pass `speaking`, `writing` or `unscorableReason`. */
export function createEvaluation(overrides = {}): Schemas['EvaluationView'] {
  return {
    responseId: 'response-1',
    attemptId: 'attempt-1',
    questionId: 'question-1',
    mode: 'practice',
    status: 'done',
    correctionStatus: null,
    correctedTranscript: null,
    speaking: null,
    writing: null,
    unscorableReason: null,
    coverage: [],
    transcript: null,
    pronunciation: null,
    accuracy: null,
    bandOrScore: null,
    flaggedWords: [],
    rephrase: null,
    questionType: 'speaking',
    taskType: 'cue_card',
    prompt: 'Describe a journey that changed your plans.',
    referenceText: null,
    followUpIndex: null,
    sampleAnswer: null,
    sampleAudio: null,
    sampleAudioLink: null,
    recording: null,
    previousScores: null,
    ...overrides,
  };
}
