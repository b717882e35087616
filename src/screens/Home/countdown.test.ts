import {getCountdown} from './countdown';

test.each([0, 23])('counts local calendar days at hour %d', hour => {
  const countdown = getCountdown('2027-03-20', new Date(2027, 2, 10, hour));

  expect(countdown).toEqual({state: 'future', dayCount: 10});
});
