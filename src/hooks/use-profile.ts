import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getProfile, updatePreferences, updateProfile } from '@/src/api/account-api';
import type { PreferencesUpdate, Profile, ProfileUpdate } from '@/src/api/types';
import { queryKeys } from '@/src/sync/query-keys';

import { useUserSession } from './use-user-session';

export function useProfile(): UseQueryResult<Profile> {
  const { api } = useUserSession();
  return useQuery({ queryKey: queryKeys.profile, queryFn: () => getProfile(api) });
}

function useCacheProfile(): (profile: Profile) => Promise<void> {
  const { queryClient } = useUserSession();
  return async (profile) => {
    await queryClient.cancelQueries({ queryKey: queryKeys.profile });
    queryClient.setQueryData(queryKeys.profile, profile);
  };
}

export function useUpdateProfile(): UseMutationResult<Profile, Error, ProfileUpdate> {
  const { api, queryClient } = useUserSession();
  const cacheProfile = useCacheProfile();
  return useMutation({
    mutationFn: (update) => updateProfile(api, update),
    async onSuccess(profile) {
      await cacheProfile(profile);
      // Sparks are ordered by the creator's niches.
      void queryClient.invalidateQueries({ queryKey: queryKeys.sparks });
    },
  });
}

export function useUpdatePreferences(): UseMutationResult<
  Profile,
  Error,
  Partial<PreferencesUpdate>
> {
  const { api, queryClient } = useUserSession();
  return useMutation({
    // One at a time, so that each request builds on the result of the previous one.
    scope: { id: 'preferences' },
    async mutationFn(changes) {
      const { notificationsOn, theme } =
        queryClient.getQueryData<Profile>(queryKeys.profile) ?? (await getProfile(api));
      return updatePreferences(api, { notificationsOn, theme, ...changes });
    },
    onSuccess: useCacheProfile(),
  });
}
