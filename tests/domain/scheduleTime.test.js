import { compareClocks } from '@domain/scheduleTime';

/** A phone that shows 09:42 on 15 March 2027, `utcOffsetHours` ahead of UTC. */
function createPhoneDate(utcOffsetHours) {
  return {
    getTime: () => Date.UTC(2027, 2, 15, 9 - utcOffsetHours, 42),
    getTimezoneOffset: () => -utcOffsetHours * 60,
  };
}

test.each([
  ['2027-03-15T09:47:00', false],
  ['2027-03-15T09:47:01', true],
  ['2027-03-15T09:36:59', true],
  ['2027-03-14T09:42:00', true],
  ['0000-00-00T00:00:00', true],
])('against 09:42 on the phone, localTime=%s has isMismatched=%s', (localTime, expected) => {
  expect(compareClocks(localTime, createPhoneDate(1)).isMismatched).toBe(expected);
});

test.each([-8, 0, 13])('the controller’s time is not shifted at UTC offset %i', (offsetHours) => {
  expect(compareClocks('2027-03-15T09:42:00', createPhoneDate(offsetHours))).toMatchObject({
    controllerDate: '2027-03-15',
    controllerTime: '09:42',
    isMismatched: false,
  });
});

test.each([
  ['2027-03-14T23:42:00', '2027-03-14'],
  ['2000-01-01T00:00:00', '2027-03-15'],
  ['0000-00-00T00:00:00', '2027-03-15'],
])('localTime=%s gives today=%s', (localTime, expected) => {
  expect(compareClocks(localTime, createPhoneDate(1)).today).toBe(expected);
});
