import type { BrandDetail, CustomBrandInput, ProfileUpdate } from '@/src/api/types';

import { type Creator, getDaysAgo } from '../../test/support/creator';

/** A 60-character brand in the development server's directory. */
export const LONG_BRAND_NAME = 'The Little Lighthouse Heritage Wool and Linen Weaving Studio';
export const JAPANESE_BRAND_NAME = '株式会社さくら自然派化粧品研究所 🌸 東京表参道本店';
export const LONG_CAPTION =
  'Twelve videos, two live streams and a winter lookbook 🧣 冬の新作コレクション, from May on!';

export const LONG_PROFILE: Partial<ProfileUpdate> = {
  displayName: 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh 山田 🌷',
  niches: ['beauty', 'fashion', 'lifestyle'],
  nicheText: 'slow fashion, visible mending and 敏感肌のスキンケア for parents 🧵',
  platforms: [
    { name: 'instagram', followers: 999_999_999, handle: 'maximiliana.mends.everything' },
    { name: 'tiktok', followers: 12_345_678 },
    { name: 'youtube', followers: 1_000_000_000 },
  ],
  engagementRate: '99.99',
};

export function addCustomBrand(creator: Creator, input: CustomBrandInput): Promise<BrandDetail> {
  return creator.request('POST', '/brands', input);
}

/** Creates an entry whose first follow-up is due, with the pitch that was sent. */
export async function addDueEntry(creator: Creator, brandName: string) {
  const pitch = await creator.generatePitch(brandName);
  await creator.updateEntry(brandName, {
    stage: 'pitched',
    note: 'Sent the 15-minute dinners idea.',
    sentPitchId: pitch.id,
    updatedAt: getDaysAgo(5),
  });
}

/** Creates an entry that passed through every stage during the last week. */
export async function addWonEntry(creator: Creator, brandName: string) {
  const pitch = await creator.generatePitch(brandName);
  await creator.updateEntry(brandName, { updatedAt: getDaysAgo(7) });
  await creator.updateEntry(brandName, {
    stage: 'pitched',
    sentPitchId: pitch.id,
    updatedAt: getDaysAgo(6),
  });
  await creator.updateEntry(brandName, { stage: 'responded', updatedAt: getDaysAgo(4) });
  await creator.updateEntry(brandName, {
    stage: 'won',
    dealValue: '650',
    currency: 'USD',
    note: 'Three videos, 90-day usage.',
  });
}

/** Fills every stage. Uses two of the three free generations. */
export async function addSamplePipeline(creator: Creator) {
  await addDueEntry(creator, 'Bramble Pantry');
  await addWonEntry(creator, 'Dewleaf Skin');
  await creator.updateEntry('Alder Run', { note: 'Pitch after my first 10K.' });
  await creator.updateEntry('Fenwick Denim', { stage: 'pitched', note: 'One pair, five outfits.' });
  await creator.updateEntry('Circuit Nine', {
    stage: 'pitched',
    note: 'Desk setup reel, waiting on their team',
  });
  await creator.updateEntry('Pico Audio', { stage: 'responded', note: 'Asked for my rates.' });
}
