import { type CommunityTextKind, findLengthViolation } from '@leeward/core';
import { useTranslation } from 'react-i18next';

/** Text that is too long is reported at once, and text that is too short only after `wasSubmitted`. */
export function useLengthError(
  kind: CommunityTextKind,
  text: string,
  wasSubmitted: boolean,
): string | undefined {
  const { t } = useTranslation('community');
  const violation = findLengthViolation(kind, text);
  if (!violation || (violation.code === 'min_length' && !wasSubmitted)) return undefined;
  const { code, limit, length } = violation;
  return limit === 1 ? t('errors.required') : t(`errors.${code}`, { limit, length });
}
