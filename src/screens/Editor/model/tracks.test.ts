import {EMPTY_LINE, EMPTY_TRACK} from './emptyValues';
import {
  applyAlignment,
  attachMedia,
  formatTranscript,
  hasUntimedLines,
  parseTranscript,
} from './tracks';

const MEDIA = {mediaKey: 'uploads/new.mp3', durationMs: 2000, waveform: []};
const TIMED_LINES = ['One.', 'Two.'].map((text, index) => ({
  ...EMPTY_LINE,
  text,
  startMs: index * 1000,
  endMs: index * 1000 + 900,
}));

test('a transcript gives a line for each sentence, with its speaker', () => {
  const lines = parseTranscript(
    'Dr Lee: Come in. Sit down.\r\n\r\nSpeaker 2:\nI have one question: why?',
  );

  expect(lines.map(({speaker, text}) => [speaker, text])).toEqual([
    ['Dr Lee', 'Come in.'],
    ['Dr Lee', 'Sit down.'],
    ['Speaker 2', 'I have one question: why?'],
  ]);
});

test('a sentence inserted into a transcript leaves the other lines their times', () => {
  const [first, second] = TIMED_LINES;

  const lines = parseTranscript('One.\nAnd a half.\nTwo.', TIMED_LINES);

  expect(lines).toMatchObject([first, {text: 'And a half.', startMs: null}, second]);
});

test('an unchanged subtitle of two sentences stays one line', () => {
  const lines = [{...TIMED_LINES[0], speaker: 'Ana', text: 'Come in. Sit down.'}];

  expect(parseTranscript(formatTranscript(lines), lines)).toEqual(lines);
});

test('repeated lines keep their own times', () => {
  const lines = TIMED_LINES.map(line => ({...line, text: 'Yes.'}));

  expect(parseTranscript(formatTranscript(lines), lines)).toEqual(lines);
});

test('replacing a file removes its line times', () => {
  const track = {...EMPTY_TRACK, mediaKey: 'content/audio/old.m4a', lines: TIMED_LINES};

  expect(hasUntimedLines(attachMedia(track, MEDIA))).toBe(true);
});

test('subtitles imported before the first file keep their times', () => {
  expect(attachMedia({...EMPTY_TRACK, lines: TIMED_LINES}, MEDIA).lines).toEqual(TIMED_LINES);
});

test('an alignment skips a line that was edited while it ran', () => {
  const track = {...EMPTY_TRACK, ...MEDIA, lines: parseTranscript('One. Three.')};

  expect(applyAlignment(track, MEDIA, TIMED_LINES).lines).toMatchObject([
    {endMs: 900},
    {text: 'Three.', endMs: null},
  ]);
});

test('an alignment of a replaced file changes nothing', () => {
  const track = {...EMPTY_TRACK, ...MEDIA};

  expect(applyAlignment(track, {mediaKey: 'uploads/old.mp3'}, TIMED_LINES)).toBe(track);
});
