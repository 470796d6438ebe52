import type { Category, PlatformName, Stage, Tone } from '@/src/api/types';

export const CATEGORIES: Category[] = ['beauty', 'fashion', 'fitness', 'food', 'tech', 'lifestyle'];
export const PLATFORM_NAMES: PlatformName[] = ['instagram', 'tiktok', 'youtube', 'other'];
export const STAGES: Stage[] = ['saved', 'pitched', 'responded', 'won'];
export const TONES: Tone[] = ['friendly', 'professional', 'bold'];
