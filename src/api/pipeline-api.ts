import type { ApiClient } from './client';
import type { PipelineEntry, PipelineEntryUpdate } from './types';

/** The largest pipeline is several megabytes. */
const LIST_TIMEOUT_MS = 45_000;

export async function listEntries(api: ApiClient): Promise<PipelineEntry[]> {
  const pipeline = await api.send(
    (http, signal) => http.GET('/pipeline', { signal }),
    LIST_TIMEOUT_MS,
  );
  return pipeline.items;
}

export function updateEntry(
  api: ApiClient,
  brandId: string,
  body: PipelineEntryUpdate,
): Promise<PipelineEntry> {
  return api.send((http, signal) =>
    http.PUT('/pipeline/{brandId}', { params: { path: { brandId } }, body, signal }),
  );
}

export async function deleteEntry(
  api: ApiClient,
  brandId: string,
  query: { updatedAt: string; mutationId: string },
): Promise<void> {
  await api.send((http, signal) =>
    http.DELETE('/pipeline/{brandId}', { params: { path: { brandId }, query }, signal }),
  );
}
