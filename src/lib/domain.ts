import type { Category, PlatformName, Stage, Tone } from '@/src/api/types';

export const CATEGORIES: Category[] = ['beauty', 'fashion', 'fitness', 'food', 'tech', 'lifestyle'];
export const PLATFORM_NAMES: PlatformName[] = ['instagram', 'tiktok', 'youtube', 'other'];
export const STAGES: Stage[] = ['saved', 'pitched', 'responded', 'won'];
export const TONES: Tone[] = ['friendly', 'professional', 'bold'];

/** Maximum lengths in code points. The server enforces the same values. */
export const MAX_LENGTHS = {
  displayName: 60,
  nicheText: 60,
  bio: 280,
  angle: 200,
  subject: 120,
  body: 3000,
  note: 1000,
  searchText: 100,
  brandName: 100,
  brandDescription: 1000,
  recentNews: 300,
  winCaption: 80,
} as const;

export const MAX_NICHE_COUNT = 3;

export interface BrandFilter {
  searchText: string;
  category: Category | null;
  isNewOnly: boolean;
}

export const EMPTY_BRAND_FILTER: BrandFilter = { searchText: '', category: null, isNewOnly: false };
