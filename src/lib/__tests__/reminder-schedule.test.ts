import { getReminderTime } from '@/src/lib/reminder-schedule';

afterEach(() => jest.restoreAllMocks());

test.each([
  [-11, 9, 0],
  [0, 9, 0],
  [2, 9, 0],
  [3, 10, 0],
  [5.75, 12, 45],
  [14, 21, 0],
])('at UTC offset %d the reminder is at hour %i, minute %i', (offsetHours, hour, minute) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-offsetHours * 60);

  expect(getReminderTime(new Date('2027-01-13T12:00:00Z'))).toEqual({ hour, minute });
});

test('uses the UTC offset that applies on the next Monday', () => {
  const summerTimeStart = new Date('2027-03-28T01:00:00Z');
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
    return this < summerTimeStart ? -120 : -180;
  });

  expect(getReminderTime(new Date('2027-03-22T12:00:00Z'))).toEqual({ hour: 10, minute: 0 });
});
