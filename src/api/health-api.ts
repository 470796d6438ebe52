import type { ApiClient } from './client';

export async function checkHealth(api: ApiClient): Promise<void> {
  await api.send((http, signal) => http.GET('/health', { signal }));
}
