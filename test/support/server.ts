import { createCreator, type Creator, type CreatorOptions, JSON_HEADERS } from './creator';

/** This Jest worker's own development server. */
export const SERVER_URL =
  process.env.TEST_SERVER_URLS!.split(' ')[Number(process.env.JEST_WORKER_ID) - 1]!;

export function createAccount(options?: CreatorOptions): Promise<Creator> {
  return createCreator(SERVER_URL, options);
}

export async function setAiMode(mode: 'ok' | 'error' | 'stall' | 'unparseable') {
  await fetch(`${SERVER_URL}/dev/ai`, {
    method: 'POST',
    headers: JSON_HEADERS,
    body: JSON.stringify({ mode }),
  });
}
