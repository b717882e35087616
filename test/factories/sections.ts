import {createPart, createQuestion, createSection, createTrack} from './content';

export const TRACK = createTrack({
  lines: [
    {speaker: '', text: 'Good morning.', startMs: 0},
    {speaker: '', text: 'How can I help?', startMs: 2000},
  ],
});

export function createQuestions(count: number, overrides = {}) {
  return Array.from({length: count}, (_, index) =>
    createQuestion({prompt: `Prompt ${index + 1}`, firstNumber: index + 1, ...overrides}),
  );
}

/** Returns a test of one ten-minute section with one part of two questions. */
export function createSections(partOverrides = {}, sectionOverrides = {}) {
  return [
    createSection({
      parts: [createPart({questions: createQuestions(2), ...partOverrides})],
      ...sectionOverrides,
    }),
  ];
}

export function createTwoPartSections(partOverrides) {
  return [
    createSection({
      parts: createQuestions(2).map(question =>
        createPart({questions: [question], ...partOverrides}),
      ),
    }),
  ];
}
