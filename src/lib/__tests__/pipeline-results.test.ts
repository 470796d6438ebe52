import { calculateReplyRate, sumWonAmounts } from '@/src/lib/pipeline-results';

import { createEntry } from './fixtures/pipeline-entries';

test('the reply rate is Responded, Won and Declined over all entries past Saved', () => {
  const entries = [
    createEntry('saved'),
    createEntry('pitched'),
    createEntry('pitched', { archiveReason: 'no_reply' }),
    createEntry('pitched', { archiveReason: 'declined' }),
    createEntry('responded'),
    createEntry('won'),
  ];

  expect(calculateReplyRate(entries)).toBe(3 / 5);
});

test('there is no reply rate before an entry is past Saved', () => {
  expect(calculateReplyRate([createEntry('saved', { archiveReason: 'declined' })])).toBeNull();
});

test('amounts are summed exactly, and per currency', () => {
  const entries = [
    createEntry('won', { dealValue: '0.10', currency: 'USD' }),
    createEntry('won', { dealValue: '500.00', currency: 'EUR' }),
    createEntry('won', { dealValue: '0.20', currency: 'USD' }),
  ];

  expect(sumWonAmounts(entries)).toEqual([
    { currency: 'EUR', amount: 500 },
    { currency: 'USD', amount: 0.3 },
  ]);
});

test.each([
  ['has left Won', createEntry('responded', { dealValue: '5.00', currency: 'USD' })],
  ['has no value', createEntry('won', { currency: 'USD' })],
  [
    'is archived',
    createEntry('won', { dealValue: '5.00', currency: 'USD', archiveReason: 'declined' }),
  ],
])('an entry that %s adds no amount', (_name, entry) => {
  expect(sumWonAmounts([entry])).toEqual([]);
});
