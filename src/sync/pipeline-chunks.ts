/**
 * The pipeline's format on disk. Entries are stored as arrays, because with their property names
 * 5,000 entries with a full history would exceed the cache's size limit.
 */
import type { PipelineEntry } from '@/src/api/types';

import type { EntriesByBrandId } from './pipeline-cache';

/**
 * The pipeline is split by the first hexadecimal digit of the brand id. Each chunk is valid on
 * its own, so an edit rewrites one chunk and an interrupted write corrupts nothing.
 */
const CHUNK_COUNT = 16;

type EntryRow = ReturnType<typeof encodeEntry>;

function encodeEntry({ brand, ...entry }: PipelineEntry) {
  return [
    [brand.id, brand.name, brand.category, brand.isCustom],
    [entry.stage, entry.note, entry.dealValue, entry.currency],
    [entry.sentPitchId, entry.sentPitchUpdatedAt],
    [entry.archiveReason, entry.followUpCount, entry.lastFollowUpAt],
    [entry.createdAt, entry.updatedAt],
    entry.stageChanges.map(({ from, to, at }) => [from, to, at] as const),
  ] as const;
}

function decodeEntry([
  [id, name, category, isCustom],
  [stage, note, dealValue, currency],
  [sentPitchId, sentPitchUpdatedAt],
  [archiveReason, followUpCount, lastFollowUpAt],
  [createdAt, updatedAt],
  stageChanges,
]: EntryRow): PipelineEntry {
  return {
    brand: { id, name, category, isCustom },
    stage,
    note,
    dealValue,
    currency,
    sentPitchId,
    sentPitchUpdatedAt,
    archiveReason,
    followUpCount,
    lastFollowUpAt,
    createdAt,
    updatedAt,
    stageChanges: stageChanges.map(([from, to, at]) => ({ from, to, at })),
  };
}

export function encodePipelineChunks(entriesByBrandId: EntriesByBrandId): EntryRow[][] {
  const chunks = Array.from({ length: CHUNK_COUNT }, (): EntryRow[] => []);
  for (const [brandId, entry] of Object.entries(entriesByBrandId)) {
    chunks[parseInt(brandId.charAt(0), 16)]?.push(encodeEntry(entry));
  }
  return chunks;
}

export function decodePipelineChunk(chunk: EntryRow[]): EntriesByBrandId {
  return Object.fromEntries(chunk.map(decodeEntry).map((entry) => [entry.brand.id, entry]));
}
