import { parseQueries, serializeQueries } from '@/src/sync/cache-records';
import { createQueryClient } from '@/src/sync/query-client';
import { queryKeys } from '@/src/sync/query-keys';

/** Each query in `queries` is more recent than the one before it. */
function serializeCache(queries) {
  const queryClient = createQueryClient();
  queries.forEach(([queryKey, data], index) =>
    queryClient.setQueryData(queryKey, data, { updatedAt: index + 1 }),
  );
  return [...serializeQueries(queryClient.getQueryCache().getAll()).values()];
}

function listQueryKeys(values: string[]) {
  return parseQueries(values).map(({ queryKey }) => queryKey);
}

test('at the 4 MB limit the oldest brand queries are dropped first', () => {
  // Each character is three bytes, so this is 0.9 MB.
  const data = { text: '語'.repeat(300_000) };
  const keptKeys = [queryKeys.pitchList(null), queryKeys.sparkWeek(null)];
  const brandKeys = ['1', '2', '3', '4'].map(queryKeys.brand);

  const values = serializeCache([...keptKeys, ...brandKeys].map((key) => [key, data]));

  expect(listQueryKeys(values)).toEqual([...keptKeys, brandKeys[3], brandKeys[2]]);
});

test('a record that Android could not read back is not stored', () => {
  const values = serializeCache([
    [queryKeys.pitchList(null), { text: 'x'.repeat(2_100_000) }],
    [queryKeys.profile, {}],
  ]);

  expect(listQueryKeys(values)).toEqual([queryKeys.profile]);
});

test('a pipeline with a missing chunk is dropped, and other queries are kept', () => {
  const values = serializeCache([
    [queryKeys.profile, {}],
    [queryKeys.pipeline, {}],
  ]);

  expect(listQueryKeys(values.slice(0, -1))).toEqual([queryKeys.profile]);
});

test.each([{ version: 0 }, { data: null }, { queryKey: 'profile' }, { queryKey: ['pipeline'] }])(
  'a profile record changed to %j is dropped',
  (change) => {
    const [value] = serializeCache([[queryKeys.profile, { bio: '' }]]);

    expect(parseQueries([JSON.stringify({ ...JSON.parse(value), ...change })])).toEqual([]);
  },
);
