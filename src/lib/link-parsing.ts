import type { PlatformName } from '@/src/api/types';

interface PlatformRules {
  host: RegExp;
  /** Captures the handle from the path of a profile link. */
  profilePath: RegExp;
  handle: RegExp;
}

const MAX_URL_LENGTH = 500;
const MAX_HANDLE_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

// A colon followed by a digit is a port, as in "shop.example:8080", and not a scheme.
const SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d)/i;
const EMAIL_ADDRESS = /^[^\s@<>()[\]\\,;:"]+@(?:[\w\u00a1-\uffff-]+\.)+[a-z\d\u00a1-\uffff-]{2,}$/i;

const PLATFORM_RULES: Record<Exclude<PlatformName, 'other'>, PlatformRules> = {
  instagram: {
    host: /(^|\.)(instagram\.com|instagr\.am)$/,
    profilePath:
      /^\/(?:stories\/|_u\/)?(?!(?:p|s|reels?|tv|share|stories|highlights|explore|accounts|invites|direct)(?:\/|$))@?([^/]+)/,
    handle: /^[\w.]{1,30}$/,
  },
  tiktok: { host: /(^|\.)tiktok\.com$/, profilePath: /^\/@([^/]+)/, handle: /^[\w.]{1,30}$/ },
  youtube: {
    host: /(^|\.)(youtube\.com|youtu\.be)$/,
    profilePath: /^\/@([^/]+)/,
    handle: /^[\p{L}\p{M}\p{N}_.·-]{1,30}$/u,
  },
};

function createUrl(text: string): URL | null {
  try {
    return new URL(SCHEME.test(text) ? text : `https://${text}`);
  } catch {
    return null;
  }
}

function decodePercentEncoding(text: string): string {
  try {
    return decodeURI(text);
  } catch {
    return text;
  }
}

/**
 * Returns `text` as an absolute http or https URL, by the rules of the server's
 * `normalize_web_url`. Expo's `URL` keeps a non-ASCII host, which the server converts to Punycode.
 */
export function parseWebUrl(text: string): string | null {
  const url = createUrl(text.trim());
  if (!url || !['http:', 'https:'].includes(url.protocol)) return null;
  // A user name means that `text` is an email address or disguises its host.
  if (url.username || text.trim().startsWith('@') || !/[^.]\.+[^.]/.test(url.hostname)) return null;

  const isSiteRoot = url.pathname === '/' && !url.search && !url.hash;
  const normalizedUrl = isSiteRoot ? url.href.replace(/\/$/, '') : url.href;
  return normalizedUrl.length <= MAX_URL_LENGTH ? normalizedUrl : null;
}

function parseProfileUrl(text: string): string | null {
  const url = parseWebUrl(text);
  return url && url.length <= MAX_HANDLE_LENGTH ? url : null;
}

function parsePlatformLink(url: URL, rules: PlatformRules): string | null {
  const path = decodePercentEncoding(url.pathname).replace('%40', '@');
  const handle = path.match(rules.profilePath)?.[1];
  if (handle) return rules.handle.test(handle) ? handle : null;
  return path === '/' ? null : parseProfileUrl(url.href.replace(/^http:/, 'https:'));
}

/**
 * Returns the handle without its "@", or a URL where the link contains no handle or `platformName`
 * is "other". Returns null for invalid text, which includes a link to a different platform.
 */
export function parseHandle(text: string, platformName: PlatformName): string | null {
  const input = text.trim().replace(/^＠/, '@');
  if (platformName === 'other') return parseProfileUrl(input);

  const rules = PLATFORM_RULES[platformName];
  const url = input.startsWith('@') ? null : createUrl(input);
  if (url && rules.host.test(url.hostname)) return parsePlatformLink(url, rules);

  const handle = input.replace(/^@/, '');
  return rules.handle.test(handle) ? handle : null;
}

/** Removes the scheme, "www.", the query, the fragment and a trailing slash from `url`. */
export function formatUrlForDisplay(url: string): string {
  const hostAndPath = url.replace(/^https?:\/\/(www\.)?/i, '').replace(/\/?([?#].*)?$/, '');
  return decodePercentEncoding(hostAndPath);
}

export function isEmailAddress(text: string): boolean {
  const address = text.trim();
  return address.length <= MAX_EMAIL_LENGTH && EMAIL_ADDRESS.test(address);
}
