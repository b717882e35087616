import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {version} from '../../../app.json';
import {createProfile, createSubscription} from '../../../test/factories/accounts';
import {createItem} from '../../../test/factories/content';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {pressButton, selectRadio} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {startAttempt, submitAttempt} from '../../store/attemptsSlice';
import {selectAppearance} from '../../store/preferencesSlice';
import {SettingsScreen} from './SettingsScreen';

async function renderSettings(profileOverrides = {}) {
  const api = new FakeApiClient();
  api.setResponse('get', '/profile', createProfile(profileOverrides));
  api.setResponse('put', '/profile', ({body}) => createProfile(body));
  api.setResponse('get', '/subscriptions/status', createSubscription());
  const view = await renderScreen(SettingsScreen, {api});
  await screen.findByText('You have no plan yet.');
  return view;
}

function setReminderEnabled(isEnabled) {
  fireEvent(screen.getByRole('switch', {name: 'Daily reminder'}), 'valueChange', isEnabled);
}

test.each([
  ['clears the target score', {goal: 'toefl', targetScore: null}],
  ['keeps the other settings', {translationLang: 'es', examDate: '2099-05-01'}],
])('a new goal %s', async (_, expectedFields) => {
  const {api} = await renderSettings({targetScore: 7, examDate: '2099-05-01'});

  await pressButton(/^Goal/);
  await selectRadio(/^TOEFL/);

  await waitFor(() =>
    expect(api.getRequests('put', '/profile')[0].body).toMatchObject(expectedFields),
  );
});

test('a save that fails after the learner has left is reported', async () => {
  const {api} = await renderSettings();
  api.setError('put', '/profile', 'network_error');
  const releaseResponse = api.delayResponse('put', '/profile');
  await pressButton(/^Translation language/);
  await selectRadio(/^Korean/);
  await pressButton('Back');

  releaseResponse();

  expect(await screen.findByText(/can’t reach Speakbound/)).toBeOnTheScreen();
});

test('a failed save shows the saved language again', async () => {
  const {api} = await renderSettings();
  api.setError('put', '/profile', 'network_error');

  await pressButton(/^Translation language/);
  await selectRadio(/^Korean/);

  await screen.findByText(/can’t reach Speakbound/);
  expect(await screen.findByRole('button', {name: /Spanish/})).toBeOnTheScreen();
});

test('the reminder is scheduled at the chosen time', async () => {
  const {services} = await renderSettings();
  setReminderEnabled(true);

  await pressButton(/^Reminder time/);
  fireEvent(screen.getByTestId('datePicker'), 'confirm', new Date(2027, 0, 1, 7, 30));

  await screen.findByText('7:30 AM');
  expect(services.reminderScheduler.scheduleDailyReminder).toHaveBeenLastCalledWith(
    expect.objectContaining({hour: 7, minute: 30}),
  );
});

test('the reminder stays off without permission', async () => {
  const {services} = await renderSettings();
  services.reminderScheduler.requestPermission.mockResolvedValue(false);

  setReminderEnabled(true);

  await screen.findByText('Notifications are off');
  expect(screen.getByRole('switch', {name: 'Daily reminder'})).not.toBeChecked();
});

test('the appearance is stored', async () => {
  const {store} = await renderSettings();

  await pressButton(/^Appearance/);
  await selectRadio('Dark');

  expect(selectAppearance(store.getState())).toBe('dark');
});

test.each([true, false])('the editor entry follows isEditor=%s', async isEditor => {
  await renderSettings({isEditor});

  expect(screen.queryByRole('button', {name: /^Editor/}) !== null).toBe(isEditor);
});

test('signing out warns about unsent work', async () => {
  const {services, store} = await renderSettings();
  act(() => {
    services.networkMonitor.setOnline(false);
    const {attemptId} = store.dispatch(
      startAttempt({item: createItem(), mode: 'practice'}),
    ).payload;
    store.dispatch(submitAttempt({attemptId}));
  });

  await pressButton('Sign out');

  expect(screen.getByText('Some work isn’t sent yet')).toBeOnTheScreen();
});

test('the version of the app is shown', async () => {
  await renderSettings();

  expect(screen.getByText(`Speakbound ${version}`)).toBeOnTheScreen();
});
