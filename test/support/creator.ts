/** Arranges and reads server state over HTTP. Both Jest and Playwright use it. */
import { randomUUID } from 'node:crypto';

import type {
  BrandPage,
  BrandSummary,
  GeneratedPitch,
  Pipeline,
  PipelineEntry,
  PipelineEntryUpdate,
  ProfileUpdate,
  SignInResponse,
} from '@/src/api/types';

const DAY_MS = 86_400_000;

/** A reused connection can be closed by the server while a test blocks the event loop. */
export const JSON_HEADERS = { 'Content-Type': 'application/json', Connection: 'close' };

const DEFAULT_PROFILE: ProfileUpdate = {
  displayName: 'Maya Ortiz',
  niches: ['beauty', 'lifestyle'],
  nicheText: 'sensitive skin',
  platforms: [
    { name: 'instagram', followers: 8200 },
    { name: 'tiktok', followers: 21000, handle: 'mayaglows' },
  ],
  engagementRate: '5.4',
  bio: 'Honest routines for reactive skin.',
};

export function getDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

export interface CreatorOptions {
  isPro?: boolean;
  /** Overrides fields of the default profile. Null leaves the creator before onboarding. */
  profile?: Partial<ProfileUpdate> | null;
}

export type Creator = Awaited<ReturnType<typeof createCreator>>;

/** Creates a new account on the development server at `apiUrl`. */
export async function createCreator(apiUrl: string, { isPro, profile }: CreatorOptions = {}) {
  const idToken = randomUUID();
  const headers: Record<string, string> = { ...JSON_HEADERS };

  async function request<Body>(method: string, path: string, body?: object): Promise<Body> {
    const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  async function findBrand(name: string): Promise<BrandSummary> {
    const { items } = await request<BrandPage>('GET', `/brands?q=${encodeURIComponent(name)}`);
    if (!items[0]) throw new Error(`No visible brand is named "${name}".`);
    return items[0];
  }

  const { token, userId } = await request<SignInResponse>('POST', '/auth/google', { idToken });
  headers.Authorization = `Bearer ${token}`;
  if (profile !== null) await request('PUT', '/profile', { ...DEFAULT_PROFILE, ...profile });
  if (isPro) await request('POST', '/dev/entitlement', { pro: true });

  return {
    apiUrl,
    idToken,
    token,
    userId,
    isOnboarded: profile !== null,
    request,
    findBrand,
    async updateEntry(brandName: string, update: Partial<PipelineEntryUpdate> = {}) {
      const { id } = await findBrand(brandName);
      const body = { updatedAt: new Date().toISOString(), ...update };
      return request<PipelineEntry>('PUT', `/pipeline/${id}`, body);
    },
    async listEntries() {
      return (await request<Pipeline>('GET', '/pipeline')).items;
    },
    async generatePitch(brandName: string) {
      const body = { brandId: (await findBrand(brandName)).id, tone: 'friendly' };
      return request<GeneratedPitch>('POST', '/pitches/generate', body);
    },
  };
}

/** Returns the value that the app stores under the key "auth" while `creator` is signed in. */
export function serializeAuthRecord({ userId, isOnboarded }: Creator): string {
  return JSON.stringify({ version: 1, state: { account: { userId, isOnboarded } } });
}
