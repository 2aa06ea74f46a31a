import { COUNTRY_CODES, type CountryCode } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../hooks/useSettings';

import { OptionSheet } from './OptionSheet';

interface CountrySheetProps {
  value: CountryCode;
  onSelect: (countryCode: CountryCode) => void;
  onClose: () => void;
}

export function CountrySheet(props: CountrySheetProps): ReactNode {
  const { t } = useTranslation('emergency');
  const locale = useLocale();
  const countries = COUNTRY_CODES.filter((code) => code !== 'other')
    .map((code) => ({ value: code, label: t(`countries.${code}`) }))
    .sort((first, second) => first.label.localeCompare(second.label, locale));

  return (
    <OptionSheet
      title={t('country')}
      options={[...countries, { value: 'other', label: t('countries.other') }]}
      {...props}
    />
  );
}
