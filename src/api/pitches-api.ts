import type { ApiClient } from './client';
import type { GeneratedPitch, GenerationRequest, Pitch, PitchPage, PitchUpdate } from './types';

/** Exceeds the server's 20 s deadline for the model, so that its answer arrives first. */
export const GENERATION_TIMEOUT_MS = 25_000;

export function generatePitch(api: ApiClient, body: GenerationRequest): Promise<GeneratedPitch> {
  return api.send(
    (http, signal) => http.POST('/pitches/generate', { body, signal }),
    GENERATION_TIMEOUT_MS,
  );
}

export function listPitches(
  api: ApiClient,
  query: { brandId?: string; cursor?: string },
): Promise<PitchPage> {
  return api.send((http, signal) => http.GET('/pitches', { params: { query }, signal }));
}

export function updatePitch(api: ApiClient, id: string, body: PitchUpdate): Promise<Pitch> {
  return api.send((http, signal) =>
    http.PUT('/pitches/{id}', { params: { path: { id } }, body, signal }),
  );
}
