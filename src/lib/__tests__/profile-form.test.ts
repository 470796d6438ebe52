import {
  convertToFormValues,
  convertToProfileUpdate,
  EMPTY_PROFILE_FORM,
} from '@/src/lib/profile-form';

const PROFILE = {
  displayName: 'Maya',
  niches: ['beauty'],
  nicheText: 'sensitive skin',
  platforms: [
    { name: 'instagram', followers: 1_000_000_000, handle: 'mayaglows' },
    { name: 'other', followers: 0, handle: null },
  ],
  engagementRate: '5.25',
  bio: 'Honest routines.',
  portfolioUrl: 'https://maya.example/work',
};

test.each([PROFILE, { ...PROFILE, engagementRate: null, portfolioUrl: null }])(
  'saving the untouched form of profile %# changes nothing',
  (profile) => {
    expect(convertToProfileUpdate(convertToFormValues(profile))).toEqual(profile);
  },
);

test('typed text is converted to the values that the server expects', () => {
  const update = convertToProfileUpdate({
    ...EMPTY_PROFILE_FORM,
    platforms: [{ name: 'tiktok', followers: '8.2k', handle: '@mayaglows' }],
    engagementRate: '4,5%',
    portfolioUrl: 'maya.example/work',
  });

  expect(update).toMatchObject({
    platforms: [{ name: 'tiktok', followers: 8200, handle: 'mayaglows' }],
    portfolioUrl: 'https://maya.example/work',
  });
  expect(Number(update.engagementRate)).toBe(4.5);
});

test('an engagement rate of zero is not treated as unknown', () => {
  const values = convertToFormValues({ ...PROFILE, engagementRate: '0.00' });

  expect(convertToProfileUpdate(values).engagementRate).toMatch(/^0(\.00)?$/);
});
