import { validateDraft } from '@/src/lib/draft-validation';

import { CLEAN_DRAFTS } from './fixtures/clean-drafts';
import { INVALID_DRAFTS } from './fixtures/invalid-drafts';

const PROFILE = {
  platforms: [
    { name: 'instagram', followers: 8200 },
    { name: 'tiktok', followers: 21_000 },
  ],
  engagementRate: '5.40',
};

test.each(CLEAN_DRAFTS)('accepts the email $subject', (draft) => {
  expect(validateDraft(draft, PROFILE)).toEqual([]);
});

test.each(INVALID_DRAFTS)('warns about the email $subject', ({ expected, ...draft }) => {
  const expectedWarnings = Object.entries(expected).flatMap(([kind, excerpts]) =>
    excerpts.map((text) => ({ kind, text })),
  );

  expect(validateDraft(draft, PROFILE)).toEqual(expectedWarnings);
});

test.each([
  ['8K', 8900, true],
  ['9K', 8900, true],
  ['9K', 8400, false],
  ['10K', 8200, false],
  ['8.2K', 8299, true],
  ['8.2K', 8300, false],
  ['8,201', 8200, false],
  ['about 9K', 8400, true],
  ['5K+', 8200, true],
  ['9K+', 8900, false],
])('whether %s matches %i followers is %s', (claim, followers, isMatch) => {
  const profile = { ...PROFILE, platforms: [{ name: 'instagram', followers }] };

  const warnings = validateDraft({ subject: '', body: `I have ${claim} followers.` }, profile);

  expect(warnings).toHaveLength(isMatch ? 0 : 1);
});

test('warns about figures that the profile lacks', () => {
  const draft = { subject: '', body: 'I have 8K followers and 5% engagement.' };

  expect(validateDraft(draft, { platforms: [], engagementRate: null })).toEqual([
    { kind: 'followerCount', text: '8K followers' },
    { kind: 'engagementRate', text: '5% engagement' },
  ]);
});
