import { toApiFailure } from '@/api/httpClient';
import { i18n } from '@/i18n';
import { formatDuration } from '@/utils/format';

const DEFAULT_RETRY_AFTER_S = 3600;

/** Returns the rider's text for a failed sign-in or account request. */
export function describeAccountError(error: unknown): string {
  const { code, retryAfterS = DEFAULT_RETRY_AFTER_S } = toApiFailure(error);
  switch (code) {
    case 'invalid_request':
      return i18n.t('account.errors.invalidEmail');
    case 'email_delivery_failed':
      return i18n.t('account.errors.emailFailed');
    case 'rate_limit_exceeded':
      return i18n.t('account.errors.rateLimited', {
        duration: formatDuration(retryAfterS),
      });
    case 'unauthorized':
      return i18n.t('account.section.deleteNeedsSignIn');
    case 'network':
      return i18n.t('account.errors.unreachable');
    default:
      return i18n.t('account.errors.unknown');
  }
}
