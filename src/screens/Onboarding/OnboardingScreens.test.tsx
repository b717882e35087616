import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createProfile} from '../../../test/factories/accounts';
import {pressButton, selectRadio} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {OnboardingScheduleScreen} from './OnboardingScheduleScreen';
import {OnboardingScreen} from './OnboardingScreen';

const renderScheduleStep = goal =>
  renderScreen(OnboardingScheduleScreen, {params: {goal, translationLang: 'ko'}});

test('the first step needs a goal', async () => {
  await renderScreen(OnboardingScreen);

  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
});

test('the last step saves the choices with the local exam date', async () => {
  const {api} = await renderScheduleStep('ielts');
  api.setResponse('put', '/profile', createProfile());

  await pressButton(/Exam date/);
  fireEvent(screen.getByTestId('datePicker'), 'confirm', new Date(2099, 4, 1, 23, 30));
  await selectRadio('7.5');
  await pressButton('Start learning');

  await waitFor(() =>
    expect(api.getRequests('put', '/profile')[0].body).toEqual({
      goal: 'ielts',
      translationLang: 'ko',
      examDate: '2099-05-01',
      targetScore: 7.5,
    }),
  );
});

test('an interview has no target score', async () => {
  await renderScheduleStep('visa');

  expect(screen.getByRole('heading', {name: 'When is your interview?'})).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toEqual([]);
});

test('a failed save keeps the target score', async () => {
  const {api} = await renderScheduleStep('gre');
  api.setError('put', '/profile', 'network_error');

  await selectRadio('320');
  await pressButton('Start learning');

  await screen.findByText(/can’t reach Speakbound/);
  expect(screen.getByRole('radio', {name: '320'})).toBeChecked();
});
