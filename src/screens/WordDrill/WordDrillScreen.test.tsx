import {screen} from '@testing-library/react-native';

import {acceptAttemptUploads} from '../../../test/factories/attempts';
import {createItem} from '../../../test/factories/content';
import {
  createEvaluation,
  createSpeakingFeedback,
  createSpokenWords,
  MISPRONOUNCED_THREE,
} from '../../../test/factories/evaluations';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {pressButton} from '../../../test/formActions';
import {emitInput, startRecording} from '../../../test/recording';
import {renderScreen} from '../../../test/render';
import {startAttempt, submitAttempt} from '../../store/attemptsSlice';
import {WordDrillScreen} from './WordDrillScreen';

const DRILLS = [
  {word: 'three', ipa: 'θriː', sentence: 'We stayed for three days.'},
  {word: 'weeks', ipa: 'wiːks', sentence: 'It took two weeks.'},
];

function renderDrill(drillEvaluation = {}) {
  const api = new FakeApiClient();
  acceptAttemptUploads(api);
  api.setResponse('get', '/evals/{response_id}', ({path}) =>
    createEvaluation(
      path.response_id === 'answer'
        ? {speaking: createSpeakingFeedback({drills: DRILLS})}
        : drillEvaluation,
    ),
  );
  const params = ({dispatch}) => {
    const {attemptId} = dispatch(startAttempt({item: createItem(), mode: 'practice'})).payload;
    dispatch(submitAttempt({attemptId}));
    return {attemptId, responseId: 'answer'};
  };
  return renderScreen(WordDrillScreen, {api, params});
}

async function recordFirstDrill(drillEvaluation) {
  const view = await renderDrill(drillEvaluation);
  await startRecording();
  await emitInput(view.services, 6000);
  return view;
}

function createDrillEvaluation(three) {
  return {
    speaking: createSpeakingFeedback({words: createSpokenWords(DRILLS[0].sentence, {three})}),
  };
}

test('the sentence is sent as the reference text', async () => {
  const {api} = await recordFirstDrill({status: 'pending'});
  await screen.findByText('Listening to your answer');

  expect(api.getRequests('put', '/attempts/{attempt_id}').at(-1).body.responses).toMatchObject([
    {referenceText: DRILLS[0].sentence},
  ]);
});

test('a clear word shows its gain over the original answer', async () => {
  await recordFirstDrill(createDrillEvaluation({score: 90}));

  expect(await screen.findByText('Clear this time')).toBeOnTheScreen();
  expect(screen.getByText('+49')).toBeOnTheScreen();
});

test('a mispronounced word names its weakest phoneme', async () => {
  await recordFirstDrill(createDrillEvaluation(MISPRONOUNCED_THREE));

  expect(await screen.findByText('The first sound was unclear')).toBeOnTheScreen();
});

test('a different sentence gets no score', async () => {
  await recordFirstDrill({unscorableReason: 'different_text'});

  expect(await screen.findByText('We heard different words')).toBeOnTheScreen();
});

test('Skip shows the next word', async () => {
  await renderDrill();

  await pressButton('Skip');

  expect(screen.getByText('It took two weeks.')).toBeOnTheScreen();
});

test('the drill closes after its last word', async () => {
  const {getCurrentRoute} = await renderDrill();

  await pressButton('Skip');
  await pressButton('Skip');

  expect(getCurrentRoute().name).toBe('Previous');
});
