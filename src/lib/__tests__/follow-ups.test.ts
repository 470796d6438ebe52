import { countFollowUps, getFollowUpStatus } from '@/src/lib/follow-ups';

import { createEntry, DAY_MS, formatDay } from './fixtures/pipeline-entries';

test('the first follow-up is due 4 days after the pitch', () => {
  const entry = createEntry('pitched', { stageDay: 10 });

  expect(getFollowUpStatus(entry, 14 * DAY_MS - 1)).toBe('waiting');
  expect(getFollowUpStatus(entry, 14 * DAY_MS)).toBe('due');
});

test('the second follow-up is due 6 days after the first', () => {
  const entry = createEntry('pitched', { followUpCount: 1, lastFollowUpAt: formatDay(9) });

  expect(getFollowUpStatus(entry, 15 * DAY_MS - 1)).toBe('waiting');
  expect(getFollowUpStatus(entry, 15 * DAY_MS)).toBe('due');
});

test('no follow-up is due after the second', () => {
  const entry = createEntry('pitched', { followUpCount: 2, lastFollowUpAt: formatDay(10) });

  expect(getFollowUpStatus(entry, 99 * DAY_MS)).toBe('exhausted');
});

test('follow-ups of an earlier pitch do not count', () => {
  const fields = { stageDay: 30, followUpCount: 2, lastFollowUpAt: formatDay(10) };
  const entry = createEntry('pitched', fields);

  expect(countFollowUps(entry)).toBe(0);
  expect(getFollowUpStatus(entry, 34 * DAY_MS)).toBe('due');
});

test('marking a new pitch as sent restarts the follow-ups', () => {
  const fields = { followUpCount: 2, lastFollowUpAt: formatDay(10) };
  const entry = createEntry('pitched', { ...fields, sentPitchUpdatedAt: formatDay(30) });

  expect(getFollowUpStatus(entry, 34 * DAY_MS - 1)).toBe('waiting');
  expect(getFollowUpStatus(entry, 34 * DAY_MS)).toBe('due');
});

test.each(['saved', 'responded', 'won'])('a %s entry has no follow-up', (stage) => {
  expect(getFollowUpStatus(createEntry(stage), 99 * DAY_MS)).toBe('none');
});

test('an archived entry has no follow-up', () => {
  const entry = createEntry('pitched', { archiveReason: 'no_reply' });

  expect(getFollowUpStatus(entry, 99 * DAY_MS)).toBe('none');
});
