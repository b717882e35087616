import {act, fireEvent, screen} from '@testing-library/react-native';

import {acceptAttemptUploads} from '../../../test/factories/attempts';
import {createItem, createMediaLink} from '../../../test/factories/content';
import {
  createEvaluation,
  createRevision,
  createSpeakingFeedback,
  createSpokenWords,
  MISPRONOUNCED_THREE,
} from '../../../test/factories/evaluations';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {createFakeServices} from '../../../test/fakeServices';
import {renderScreen} from '../../../test/render';
import {saveRecording, startAttempt} from '../../store/attemptsSlice';
import {SpeakingFeedbackScreen} from './SpeakingFeedbackScreen';

const EVALUATION_ROUTE = '/evals/{response_id}';
const TRANSCRIPT_ROUTE = '/evals/{response_id}/transcript';
const PARAMS = {attemptId: 'attempt-1', responseId: 'response-1'};

function renderEvaluation(overrides) {
  const api = new FakeApiClient();
  api.setResponse(
    'get',
    EVALUATION_ROUTE,
    createEvaluation({recording: createMediaLink(), ...overrides}),
  );
  return renderScreen(SpeakingFeedbackScreen, {api, params: PARAMS});
}

async function renderFeedback(feedbackOverrides = {}, overrides = {}) {
  const view = await renderEvaluation({
    speaking: createSpeakingFeedback(feedbackOverrides),
    ...overrides,
  });
  await screen.findByRole('button', {name: 'Play your answer', disabled: false});
  return view;
}

async function renderLocalRecording(api, services = createFakeServices()) {
  const recording = {path: 'recordings/answer.m4a', durationMs: 8000};
  await services.fileStore.writeText(recording.path, 'audio');
  const params = ({dispatch}) => {
    const {attemptId} = dispatch(startAttempt({item: createItem(), mode: 'practice'})).payload;
    const {responseId} = dispatch(
      saveRecording({attemptId, questionId: 'question-1', recording}),
    ).payload;
    return {attemptId, responseId};
  };
  return renderScreen(SpeakingFeedbackScreen, {api, services, params});
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

describe('a scored answer', () => {
  test('shows the band, its range and the three measures', async () => {
    await renderFeedback();

    expect(screen.getByText('6.0')).toBeOnTheScreen();
    expect(screen.getByText('Likely 5.5–6.5')).toBeOnTheScreen();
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

  test('shows criterion coverage and no band for an interview', async () => {
    await renderFeedback(
      {band: null},
      {coverage: [{index: 0, label: 'Name your sponsor', isCovered: false}]},
    );

    expect(screen.getByText('Name your sponsor')).toBeOnTheScreen();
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
    const {services} = await renderFeedback();

    await act(async () => fireEvent.press(screen.getByText('Model')));

    expect(services.speechSynthesizer.speakText).toHaveBeenCalledWith('three', expect.anything());
  });

  test('gives phoneme advice for a confirmed transcript', async () => {
    await renderFeedback({
      transcriptSource: 'confirmed',
      words: createSpokenWords('For three weeks.', {three: MISPRONOUNCED_THREE}),
    });

    expect(screen.getByText('/θriː/')).toBeOnTheScreen();
    expect(screen.getByText(MISPRONOUNCED_THREE.weakestPhoneme.tip)).toBeOnTheScreen();
  });

  test('marks the missed and added words of a reference text', async () => {
    const words = createSpokenWords('The big library closes.', {
      big: {status: 'added'},
      closes: {status: 'missed', startMs: null, endMs: null},
    });

    await renderFeedback({transcriptSource: 'reference', words});

    expect(screen.getByLabelText('big, Extra word')).toBeOnTheScreen();
    expect(screen.getByLabelText('closes, Missed')).toBeOnTheScreen();
  });

  test('states the limits of scoring', async () => {
    await renderFeedback();

    await pressText('How is this scored?');

    expect(screen.getByText(/haven’t been checked against real examiners/)).toBeOnTheScreen();
  });

  test('re-records the same reference text', async () => {
    const {getCurrentRoute} = await renderFeedback(
      {},
      {referenceText: 'We stayed for three days.'},
    );

    await pressText('Re-record');

    expect(getCurrentRoute()).toMatchObject({
      name: 'RecordAnswer',
      params: {questionId: 'question-1', referenceText: 'We stayed for three days.'},
    });
  });

  test('opens the drill for its flagged words', async () => {
    const {getCurrentRoute} = await renderFeedback();

    await pressText('Drill 1 word');

    expect(getCurrentRoute()).toEqual({name: 'WordDrill', params: PARAMS});
  });
});

describe('Fix transcript', () => {
  async function submitTranscript(transcript) {
    await pressText('Fix transcript');
    fireEvent.changeText(screen.getByLabelText('What you said'), transcript);
    await pressText('Confirm and score again');
  }

  test('sends the text and keeps the old scores while it is checked', async () => {
    const {api} = await renderFeedback();
    api.setResponse(
      'put',
      TRANSCRIPT_ROUTE,
      createEvaluation({
        speaking: createSpeakingFeedback(),
        status: 'pending',
        correctionStatus: 'pending',
      }),
    );

    await submitTranscript('Last year I go to Porto.');

    expect(await screen.findByText(/Scoring your recording again/)).toBeOnTheScreen();
    expect(screen.getByText('6.0')).toBeOnTheScreen();
    expect(api.getRequests('put', TRANSCRIPT_ROUTE)[0].body).toEqual({
      transcript: 'Last year I go to Porto.',
    });
  });

  test('refuses a text without words', async () => {
    await renderFeedback();

    await submitTranscript(' … ');

    expect(await screen.findByText('Type the words that you said.')).toBeOnTheScreen();
  });

  test('keeps the text when the request fails', async () => {
    const {api} = await renderFeedback();
    api.setError('put', TRANSCRIPT_ROUTE, 'network_error');

    await submitTranscript('Last year I go to Porto.');

    expect(await screen.findByText(/can’t reach Speakbound/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Last year I go to Porto.')).toBeOnTheScreen();
  });

  test('explains a text that the audio does not support', async () => {
    await renderFeedback({}, {correctionStatus: 'rejected'});

    expect(screen.getByText('That text doesn’t match your recording')).toBeOnTheScreen();
  });
});

describe('an answer without feedback', () => {
  test('shows its feedback when the evaluation event arrives', async () => {
    const {api} = await renderEvaluation({status: 'pending'});
    await screen.findByText('Listening to your answer');

    api.setResponse(
      'get',
      EVALUATION_ROUTE,
      createEvaluation({speaking: createSpeakingFeedback()}),
    );
    act(() => api.emitEvaluation(PARAMS.responseId));

    expect(await screen.findByText('You said')).toBeOnTheScreen();
  });

  test('retries a failed evaluation', async () => {
    const {api} = await renderEvaluation({status: 'failed'});
    api.setResponse('post', '/evals/{response_id}/retry', createEvaluation({status: 'pending'}));
    await screen.findByText('Feedback unavailable, retry');

    await pressText('Retry');

    expect(await screen.findByText('Listening to your answer')).toBeOnTheScreen();
  });

  test('explains silence and shows no score', async () => {
    await renderEvaluation({unscorableReason: 'silence'});

    expect(await screen.findByText(/The recording is silent/)).toBeOnTheScreen();
    expect(screen.queryByText('Pronunciation')).toBeNull();
  });

  test('is pending and playable while offline', async () => {
    const services = createFakeServices();
    services.networkMonitor.setOnline(false);

    await renderLocalRecording(new FakeApiClient(), services);

    expect(await screen.findByText('Feedback pending')).toBeOnTheScreen();
    expect(await screen.findByRole('button', {name: 'Play your answer'})).toBeEnabled();
  });

  test('offers to re-record a recording that the server cannot read', async () => {
    const api = new FakeApiClient();
    acceptAttemptUploads(api);
    api.setError('post', '/responses/{response_id}/audio', {
      status: 422,
      code: 'recording_unreadable',
    });
    const {getCurrentRoute} = await renderLocalRecording(api);
    await screen.findByText(/This recording is damaged/);

    await pressText('Re-record');

    expect(getCurrentRoute()).toMatchObject({
      name: 'RecordAnswer',
      params: {questionId: 'question-1'},
    });
  });
});
