import { ApiError, type ApiErrorCode, type ApiSchemas, formatDate } from '@leeward/core';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../../hooks/useSettings';

/** Sign-in limits have several windows; all others are hourly. */
export type RateLimitKind = 'hourlyLimit' | 'signInLimit';

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.details.code);
}

function getFieldErrorKey(fieldError: ApiSchemas['FieldError'] | undefined): ParseKeys<'community'> {
  if (fieldError?.code === 'password_too_common') return 'errors.commonPassword';
  if (fieldError?.field === 'email') return 'errors.invalidEmail';
  if (fieldError?.field === 'displayName') return 'errors.invalidDisplayName';
  return 'errors.invalidText';
}

/** Returns a function that turns the failure of any community action into text for the user. */
export function useDescribeError(rateLimitKind: RateLimitKind = 'hourlyLimit'): (error: Error) => string {
  const { t } = useTranslation(['community', 'common']);
  const locale = useLocale();

  return (error) => {
    // Apart from requests, an action only writes to the phone's storage.
    if (!(error instanceof ApiError)) return t('common:saveFailed');

    const { code, mutedUntil, retryAfterS = 60, fieldErrors } = error.details;
    switch (code) {
      case 'offline':
      case 'invalid_reply':
        return t('errors.offline');
      case 'muted':
        return mutedUntil
          ? t('errors.muted', { date: formatDate(new Date(mutedUntil), 'dateAndTime', locale) })
          : t('errors.forbidden');
      case 'rate_limited':
        return t(`errors.${rateLimitKind}`, { count: Math.ceil(retryAfterS / 60) });
      case 'invalid_input':
        return t(getFieldErrorKey(fieldErrors?.[0]));
      case 'display_name_taken':
      case 'forbidden':
      case 'invalid_code':
      case 'invalid_credentials':
      case 'mail_unavailable':
      case 'not_authenticated':
      case 'not_found':
      case 'post_removed':
      case 'profile_incomplete':
        return t(`errors.${code}`);
      default:
        return t('errors.server');
    }
  };
}
