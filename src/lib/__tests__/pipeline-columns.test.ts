import {
  getAdjacentStage,
  groupByStage,
  searchEntries,
  sortEntries,
} from '@/src/lib/pipeline-columns';

import { createEntry, DAY_MS } from './fixtures/pipeline-entries';

function listNames(entries) {
  return entries.map((entry) => entry.brand.name);
}

test.each([
  ['saved', 1, 'pitched'],
  ['won', -1, 'responded'],
  ['saved', -1, undefined],
  ['won', 1, undefined],
])('the stage adjacent to %s at offset %d is %s', (stage, offset, expected) => {
  expect(getAdjacentStage(stage, offset)).toBe(expected);
});

test.each([
  ['CAFE', ['Café Noir']],
  ['usage  rights', ['Oak']],
  [' ', ['Café Noir', 'Oak']],
  ['.*', []],
])('a search for "%s" finds %j', (searchText, expected) => {
  const entries = [
    createEntry('saved', { name: 'Café Noir' }),
    createEntry('saved', { name: 'Oak', note: 'Ask about usage\nrights' }),
  ];

  expect(listNames(searchEntries(entries, searchText))).toEqual(expected);
});

test('columns leave out archived entries', () => {
  const [pitched, won] = [createEntry('pitched'), createEntry('won')];
  const archived = createEntry('pitched', { archiveReason: 'declined' });

  expect(groupByStage([pitched, archived, won])).toEqual({
    saved: [],
    pitched: [pitched],
    responded: [],
    won: [won],
  });
});

test('due entries come first, then the most recently moved', () => {
  const entries = [8, 1, 9, 2].map((stageDay) =>
    createEntry('pitched', { name: `Day ${stageDay}`, stageDay }),
  );

  expect(listNames(sortEntries(entries, 10 * DAY_MS))).toEqual([
    'Day 2',
    'Day 1',
    'Day 9',
    'Day 8',
  ]);
});
