import type { BrandFilter } from '@/src/lib/domain';

/** The first element of a key decides whether the query is persisted: see `cache-records.ts`. */
export const queryKeys = {
  profile: ['profile'],
  entitlement: ['entitlement'],
  pipeline: ['pipeline'],
  pitches: ['pitches'],
  pitchList: (brandId: string | null) => ['pitches', brandId] as const,
  generationRecovery: (brandId: string, startedAtMs: number) =>
    ['generationRecovery', brandId, startedAtMs] as const,
  sparks: ['sparks'],
  sparkWeek: (weekStart: string | null) => ['sparks', weekStart] as const,
  brands: ['brands'],
  brandLists: ['brands', 'list'],
  brandList: (filter: BrandFilter) => ['brands', 'list', filter] as const,
  brandDetails: ['brands', 'detail'],
  brand: (brandId: string) => ['brands', 'detail', brandId] as const,
  brandSuggestions: (searchText: string) => ['brandSuggestions', searchText] as const,
  contacts: ['contacts'],
  contactList: (brandId: string) => ['contacts', brandId] as const,
  billingPlans: ['billingPlans'],
  notificationPermission: ['notificationPermission'],
} as const;
