import type { ApiClient } from './client';
import type {
  Entitlement,
  PreferencesUpdate,
  Profile,
  ProfileUpdate,
  SignInResponse,
} from './types';

export function signInWithGoogle(api: ApiClient, idToken: string): Promise<SignInResponse> {
  return api.send((http, signal) => http.POST('/auth/google', { body: { idToken }, signal }));
}

export function getProfile(api: ApiClient): Promise<Profile> {
  return api.send((http, signal) => http.GET('/profile', { signal }));
}

export function updateProfile(api: ApiClient, body: ProfileUpdate): Promise<Profile> {
  return api.send((http, signal) => http.PUT('/profile', { body, signal }));
}

export function updatePreferences(api: ApiClient, body: PreferencesUpdate): Promise<Profile> {
  return api.send((http, signal) => http.PUT('/profile/preferences', { body, signal }));
}

export function getEntitlement(api: ApiClient): Promise<Entitlement> {
  return api.send((http, signal) => http.GET('/entitlement', { signal }));
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.send((http, signal) => http.DELETE('/account', { signal }));
}
