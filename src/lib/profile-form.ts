/** Converts between the profile and the text in its form. */
import type { Category, PlatformName, Profile, ProfileUpdate } from '@/src/api/types';

import { parseHandle, parseWebUrl } from './link-parsing';
import { formatDecimal } from './number-formatting';
import { parseEngagementRate, parseFollowerCount } from './number-parsing';

export interface ProfileFormValues {
  displayName: string;
  niches: Category[];
  nicheText: string;
  platforms: { name: PlatformName; followers: string; handle: string }[];
  engagementRate: string;
  bio: string;
  portfolioUrl: string;
}

export const EMPTY_PROFILE_FORM: ProfileFormValues = {
  displayName: '',
  niches: [],
  nicheText: '',
  platforms: [],
  engagementRate: '',
  bio: '',
  portfolioUrl: '',
};

/** A stored handle is a bare name or a URL. */
export function formatHandle(handle: string): string {
  return handle === '' || handle.includes('://') ? handle : `@${handle}`;
}

export function convertToFormValues(profile: Profile): ProfileFormValues {
  return {
    displayName: profile.displayName,
    niches: profile.niches,
    nicheText: profile.nicheText,
    platforms: profile.platforms.map(({ name, followers, handle }) => ({
      name,
      followers: String(followers),
      handle: formatHandle(handle ?? ''),
    })),
    engagementRate: profile.engagementRate === null ? '' : formatDecimal(profile.engagementRate),
    bio: profile.bio,
    portfolioUrl: profile.portfolioUrl ?? '',
  };
}

/** `values` must have passed the form's validation. An empty optional field becomes null. */
export function convertToProfileUpdate(values: ProfileFormValues): ProfileUpdate {
  return {
    ...values,
    platforms: values.platforms.map(({ name, followers, handle }) => ({
      name,
      followers: parseFollowerCount(followers) ?? 0,
      handle: parseHandle(handle, name),
    })),
    engagementRate: parseEngagementRate(values.engagementRate),
    portfolioUrl: parseWebUrl(values.portfolioUrl),
  };
}
