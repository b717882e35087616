import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  createRevision,
  createSpokenWords,
  MISPRONOUNCED_THREE,
} from '../../../../test/factories/evaluations';
import {pressText, renderFeedback, RESPONSE_PARAMS} from '../../../../test/speakingFeedback';

const CONFIRMED_FEEDBACK = {
  transcriptSource: 'confirmed',
  words: createSpokenWords('For three weeks.', {three: MISPRONOUNCED_THREE}),
};

test('shows the band with its range', async () => {
  await renderFeedback();

  expect(screen.getByText('6.0')).toBeOnTheScreen();
  expect(screen.getByText('Likely 5.5–6.5')).toBeOnTheScreen();
});

test('shows the three measures', async () => {
  await renderFeedback();

  expect(screen.getByLabelText('Pronunciation: 74 out of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: 68 out of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fluency: 81 out of 100')).toBeOnTheScreen();
});

test('shows a TOEFL score out of 4 with its band', async () => {
  await renderFeedback({
    band: {exam: 'toefl', value: 3, low: 2.5, high: 3.5, maximum: 4, toeflBand: 4.5},
  });

  expect(screen.getByText('/ 4')).toBeOnTheScreen();
  expect(screen.getByText('About band 4.5 of 6')).toBeOnTheScreen();
});

test('shows the criterion coverage of an interview', async () => {
  await renderFeedback(
    {band: null},
    {coverage: [{index: 0, label: 'Name your sponsor', isCovered: false}]},
  );

  expect(screen.getByText('Name your sponsor')).toBeOnTheScreen();
});

test('shows no band for an interview', async () => {
  await renderFeedback(
    {band: null},
    {coverage: [{index: 0, label: 'Name your sponsor', isCovered: false}]},
  );

  expect(screen.queryByText(/^Estimated/)).toBeNull();
});

test('shows the earlier scores beside the new ones', async () => {
  await renderFeedback(
    {},
    {previousScores: {pronunciation: 70, accuracy: 61, fluency: 83, bandOrScore: 5.5}},
  );

  expect(screen.getByText('Last time 5.5')).toBeOnTheScreen();
  expect(screen.getByText('+0.5')).toBeOnTheScreen();
  expect(screen.getByText('was 70')).toBeOnTheScreen();
});

test('writes a gain of a whole band with one decimal', async () => {
  await renderFeedback(
    {},
    {previousScores: {pronunciation: 70, accuracy: 61, fluency: 83, bandOrScore: 5}},
  );

  expect(screen.getByText('+1.0')).toBeOnTheScreen();
});

test('warns when it is off topic', async () => {
  await renderFeedback({relevance: {score: 8, level: 'off_topic'}});

  expect(screen.getByText('Off topic')).toBeOnTheScreen();
});

test('quotes the answer in its advice', async () => {
  await renderFeedback();

  expect(screen.getByText('“Last year I go to Lisbon”')).toBeOnTheScreen();
});

test('explains a change that is pressed', async () => {
  await renderFeedback();

  await pressText('rewarding');

  expect(screen.getByText('Change 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('A precise word shows more range.')).toBeOnTheScreen();
});

test('says so when nothing needs changing', async () => {
  await renderFeedback({
    revision: createRevision({segments: [{original: 'I went home.', change: null}]}),
  });

  expect(screen.getByText(/We found nothing to change/)).toBeOnTheScreen();
});

test('plays a pressed word until that word ends', async () => {
  await renderFeedback();

  await pressText('Lisbon');
  const player = screen.getByTestId('video');
  fireEvent(player, 'load', 8000);
  expect(player).toHaveProp('isPaused', false);
  fireEvent(player, 'progress', 3000);

  expect(player).toHaveProp('isPaused', true);
});

test('speaks a flagged word with the synthesizer', async () => {
  const {services} = await renderFeedback(CONFIRMED_FEEDBACK);

  await act(async () => fireEvent.press(screen.getByText('Model')));

  expect(services.speechSynthesizer.speakText).toHaveBeenCalledWith('three', expect.anything());
});

test('offers no model of a word that may be misrecognised', async () => {
  await renderFeedback();

  expect(screen.getByRole('button', {name: 'Hear yourself say “three”'})).toBeOnTheScreen();
  expect(screen.queryByText('Model')).toBeNull();
});

test('the unclear words lead to the transcript editor', async () => {
  await renderFeedback();

  await pressText('Check the transcript');

  expect(screen.getByLabelText('What you said')).toBeOnTheScreen();
});

test('gives phoneme advice for a confirmed transcript', async () => {
  await renderFeedback(CONFIRMED_FEEDBACK);

  expect(screen.getByText('/θriː/')).toBeOnTheScreen();
  expect(screen.getByText(MISPRONOUNCED_THREE.weakestPhoneme.tip)).toBeOnTheScreen();
});

test('marks a word that was added to a reference text', async () => {
  const words = createSpokenWords('The big library closes.', {
    big: {status: 'added'},
    closes: {status: 'missed', startMs: null, endMs: null},
  });

  await renderFeedback({transcriptSource: 'reference', words});

  expect(screen.getByLabelText('big, Extra word')).toBeOnTheScreen();
});

test('marks a word that was missed in a reference text', async () => {
  const words = createSpokenWords('The big library closes.', {
    big: {status: 'added'},
    closes: {status: 'missed', startMs: null, endMs: null},
  });

  await renderFeedback({transcriptSource: 'reference', words});

  expect(screen.getByLabelText('closes, Missed')).toBeOnTheScreen();
});

test('states the limits of scoring', async () => {
  await renderFeedback();

  await pressText('How is this scored?');

  expect(screen.getByText(/haven’t been checked against real examiners/)).toBeOnTheScreen();
});

test('re-records the same reference text', async () => {
  const {getCurrentRoute} = await renderFeedback({}, {referenceText: 'We stayed for three days.'});

  await pressText('Re-record');

  expect(getCurrentRoute()).toMatchObject({
    name: 'RecordAnswer',
    params: {questionId: 'question-1', referenceText: 'We stayed for three days.'},
  });
});

test('opens the drill for its flagged words', async () => {
  const {getCurrentRoute} = await renderFeedback();

  await pressText('Drill 1 word');

  expect(getCurrentRoute()).toEqual({name: 'WordDrill', params: RESPONSE_PARAMS});
});
