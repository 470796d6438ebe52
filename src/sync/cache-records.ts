/** Converts between the query cache and the records that store it on disk. */
import { hashKey, type Query, type QueryKey, type QueryState } from '@tanstack/react-query';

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

/**
 * The pipeline is split by the first hexadecimal digit of the brand id. Each chunk is valid on
 * its own, so an edit rewrites one chunk and an interrupted write corrupts nothing.
 */
const PIPELINE_CHUNK_COUNT = 16;

export interface CacheRecord {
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

function splitPipeline(entriesByBrandId: object): object[] {
  const chunks = Array.from({ length: PIPELINE_CHUNK_COUNT }, (): Record<string, unknown> => ({}));
  for (const [brandId, entry] of Object.entries(entriesByBrandId)) {
    const chunk = chunks[parseInt(brandId.charAt(0), PIPELINE_CHUNK_COUNT)];
    if (chunk) chunk[brandId] = entry;
  }
  return chunks;
}

function serializeQuery({ queryKey, queryHash, state }: Query): SerializedRecord[] {
  const data = state.data as object;
  const chunks = queryKey[0] === 'pipeline' ? splitPipeline(data) : [data];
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
    const record: CacheRecord = JSON.parse(value);
    return record.version === FORMAT_VERSION && Array.isArray(record.queryKey) ? record : null;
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
