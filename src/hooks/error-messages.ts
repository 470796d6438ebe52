import { ApiError, ConnectionError } from '@/src/api/errors';
import { i18n } from '@/src/i18n';

/** Returns the text for a failed action that has no message of its own. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ConnectionError) return i18n.t('common.errors.connection');
  if (error instanceof ApiError && error.status === 422) return i18n.t('common.errors.invalid');
  return i18n.t('common.errors.unknown');
}
