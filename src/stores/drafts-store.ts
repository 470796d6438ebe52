import type { StoreApi } from 'zustand/vanilla';

import type { BrandReference, Tone, UnlockedSpark } from '@/src/api/types';

import { loadPersistedStore, type PersistenceOptions } from './persistence';

/** The composer's state for one brand. A pitch's text lives in the cache and the edit queue. */
export interface Draft {
  brand: BrandReference;
  angle: string;
  tone: Tone;
  spark: Pick<UnlockedSpark, 'id' | 'headline' | 'eventDate'> | null;
  followUpToPitchId: string | null;
  /** The pitch in the editor, or null while the form shows. */
  pitchId: string | null;
  /** Only an address that the creator typed. Contacts must never reach the disk. */
  typedRecipient: string | null;
  /** The contact that the creator chose, or null for the brand's first. */
  contactId: string | null;
  /** The server time at which a generation with an unknown outcome started. */
  generationStartedAtMs: number | null;
}

interface DraftsState {
  activeBrandId: string | null;
  drafts: Record<string, Draft>;
}

export type DraftsStore = StoreApi<DraftsState>;

const EMPTY_DRAFT: Omit<Draft, 'brand'> = {
  angle: '',
  tone: 'friendly',
  spark: null,
  followUpToPitchId: null,
  pitchId: null,
  typedRecipient: null,
  contactId: null,
  generationStartedAtMs: null,
};

export function loadDraftsStore(persistence: PersistenceOptions): Promise<DraftsStore> {
  return loadPersistedStore<DraftsState>(
    'drafts',
    { activeBrandId: null, drafts: {} },
    persistence,
  );
}

/** Makes the draft for `brand` the active one, creating it if needed. */
export function activateDraft(
  store: DraftsStore,
  { id, name, category, isCustom }: BrandReference,
  changes: Partial<Draft> = {},
): void {
  const brand = { id, name, category, isCustom };
  store.setState(({ drafts }) => ({
    activeBrandId: id,
    drafts: { ...drafts, [id]: { ...EMPTY_DRAFT, ...drafts[id], ...changes, brand } },
  }));
}

export function updateDraft(store: DraftsStore, brandId: string, changes: Partial<Draft>): void {
  const { drafts } = store.getState();
  const draft = drafts[brandId];
  if (draft) store.setState({ drafts: { ...drafts, [brandId]: { ...draft, ...changes } } });
}

export function removeDraft(store: DraftsStore, brandId: string): void {
  store.setState(({ activeBrandId, drafts: { [brandId]: _removed, ...drafts } }) => ({
    activeBrandId: activeBrandId === brandId ? null : activeBrandId,
    drafts,
  }));
}
