import notifee, {AuthorizationStatus, RepeatFrequency} from '@notifee/react-native';

import {NativeReminderScheduler} from './NativeReminderScheduler';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const scheduler = new NativeReminderScheduler();

test.each([
  ['2026-03-10T19:29:00', '2026-03-10T19:30:00'],
  ['2026-03-10T19:30:00', '2026-03-11T19:30:00'],
])('at %s, a 19:30 reminder first fires at %s', async (now, expectedTime) => {
  jest.useFakeTimers({now: new Date(now)});

  await scheduler.scheduleDailyReminder({
    hour: 19,
    minute: 30,
    title: 'Study',
    body: '',
    channelName: 'Reminders',
  });

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: Date.parse(expectedTime),
    repeatFrequency: RepeatFrequency.DAILY,
  });
});

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
])('the authorization status %s resolves to %s', async (status, isAllowed) => {
  notifee.requestPermission.mockResolvedValue({authorizationStatus: AuthorizationStatus[status]});

  expect(await scheduler.requestPermission()).toBe(isAllowed);
});
