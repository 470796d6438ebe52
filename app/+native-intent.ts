const OAUTH_REDIRECT = /^(?:[a-z][\w.+-]*:)?\/*oauthredirect(?:[/?#]|$)/i;

/**
 * Android also delivers Google's redirect as a deep link, which matches no route. Returning null
 * keeps the current screen while expo-auth-session completes the sign-in.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!OAUTH_REDIRECT.test(path)) return path;
  return initial ? '/' : null;
}
