/** Converts between the query cache and the records that store it on disk. */
import { hashKey, type Query, type QueryKey, type QueryState } from '@tanstack/react-query';

import type { EntriesByBrandId } from './pipeline-cache';
import { decodePipelineChunk, encodePipelineChunks } from './pipeline-chunks';
import { queryKeys } from './query-keys';

export const CACHE_KEY_PREFIX = 'cache/';

/** Raise this when a cached response changes shape. Older records are dropped and refetched. */
const FORMAT_VERSION = 1;

/** Android's AsyncStorage holds 6 MB in all, and cannot read back a value above 2 MB. */
const MAX_CACHE_BYTES = 4_000_000;
const MAX_RECORD_BYTES = 1_500_000;
/** Bounds the number of reads at launch. */
const MAX_QUERY_COUNT = 300;

/** The only queries that are persisted, most important first. Contacts must never be listed. */
const PERSISTED_ROOTS = ['profile', 'entitlement', 'pipeline', 'pitches', 'sparks', 'brands'];

interface CacheRecord {
  version: number;
  queryKey: QueryKey;
  updatedAt: number;
  chunkCount: number;
  data: object;
}

interface SerializedRecord {
  key: string;
  value: string;
  byteCount: number;
}

const serializedStates = new WeakMap<QueryState, SerializedRecord[]>();

function getPriority(query: Query): number {
  return PERSISTED_ROOTS.indexOf(String(query.queryKey[0]));
}

function isPipelineKey(queryKey: QueryKey): boolean {
  return hashKey(queryKey) === hashKey(queryKeys.pipeline);
}

function serializeQuery({ queryKey, queryHash, state }: Query): SerializedRecord[] {
  const chunks = isPipelineKey(queryKey)
    ? encodePipelineChunks(state.data as EntriesByBrandId)
    : [state.data as object];
  return chunks.map((chunk, index) => {
    const record: CacheRecord = {
      version: FORMAT_VERSION,
      queryKey,
      updatedAt: state.dataUpdatedAt,
      chunkCount: chunks.length,
      data: chunk,
    };
    const value = JSON.stringify(record);
    const byteCount = new TextEncoder().encode(value).length;
    return { key: `${CACHE_KEY_PREFIX}${queryHash}/${index}`, value, byteCount };
  });
}

/** Returns the values to store by key. Queries that exceed the limits are left out. */
export function serializeQueries(queries: Query[]): Map<string, string> {
  const candidates = queries
    .filter((query) => getPriority(query) >= 0 && query.state.data !== undefined)
    .sort(
      (a, b) => getPriority(a) - getPriority(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .slice(0, MAX_QUERY_COUNT);

  const values = new Map<string, string>();
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of candidates) {
    const records = serializedStates.get(query.state) ?? serializeQuery(query);
    serializedStates.set(query.state, records);
    const byteCount = records.reduce((sum, record) => sum + record.byteCount, 0);
    if (byteCount > remainingBytes) continue;
    if (records.some((record) => record.byteCount > MAX_RECORD_BYTES)) continue;
    remainingBytes -= byteCount;
    for (const { key, value } of records) values.set(key, value);
  }
  return values;
}

function parseRecord(value: string): CacheRecord | null {
  try {
    const record = JSON.parse(value);
    if (record.version !== FORMAT_VERSION || !Array.isArray(record.queryKey)) return null;
    if (!record.data) return null;
    return isPipelineKey(record.queryKey)
      ? { ...record, data: decodePipelineChunk(record.data) }
      : record;
  } catch {
    return null;
  }
}

/** Returns one record per query. A query with a corrupt or missing chunk is left out. */
export function parseQueries(values: Iterable<string>): CacheRecord[] {
  const chunksByQuery = new Map<string, CacheRecord[]>();
  for (const value of values) {
    const record = parseRecord(value);
    if (record === null) continue;
    const queryHash = hashKey(record.queryKey);
    chunksByQuery.set(queryHash, [...(chunksByQuery.get(queryHash) ?? []), record]);
  }
  return [...chunksByQuery.values()].flatMap((chunks) => {
    const [first] = chunks;
    if (first?.chunkCount !== chunks.length) return [];
    return { ...first, data: Object.assign({}, ...chunks.map((chunk) => chunk.data)) };
  });
}
