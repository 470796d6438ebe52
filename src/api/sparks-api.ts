import type { ApiClient } from './client';
import type { SparkWeek } from './types';

/** A `weekStart` of null selects the current week. */
export function getSparkWeek(api: ApiClient, weekStart: string | null): Promise<SparkWeek> {
  return api.send((http, signal) =>
    http.GET('/sparks', { params: { query: { weekStart } }, signal }),
  );
}
