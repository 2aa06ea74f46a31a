import { type CountryCode, createPhoneUrl, CRISIS_DIRECTORY, HELPLINE_DIRECTORY_HOST } from '@leeward/core';
import Globe from 'lucide-react-native/icons/globe';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLinkRow } from './ExternalLinkRow';
import { IconBadge } from './IconBadge';
import { ListCard } from './ListCard';
import { Notice } from './Notice';
import { SectionHeading } from './SectionHeading';

/** A country's emergency numbers and crisis lines, with the digits visible. It needs no network. */
export function CrisisResourceList({ countryCode }: { countryCode: CountryCode }): ReactNode {
  const { t } = useTranslation('emergency');
  const { emergencyNumbers, crisisLines } = CRISIS_DIRECTORY[countryCode];

  return (
    <>
      {emergencyNumbers.length === 0 ? (
        <Notice tone="negative" icon={PhoneCall} title={t('emergencyServices')} message={t('localNumber')} />
      ) : (
        <ListCard>
          {emergencyNumbers.map((number) => (
            <ExternalLinkRow
              key={number}
              url={createPhoneUrl('call', number)}
              target={number}
              title={t('call', { number })}
              titleVariant="heading"
              subtitle={t('emergencyServices')}
              leading={<IconBadge icon={PhoneCall} tone="negative" size={56} />}
            />
          ))}
        </ListCard>
      )}
      <SectionHeading title={t('crisisLines')} />
      <ListCard>
        {crisisLines.map(({ name, channel, number, keyword }) => (
          <ExternalLinkRow
            key={channel + number}
            url={createPhoneUrl(channel, number)}
            target={number}
            title={keyword ? t('textKeyword', { keyword, number }) : t(channel, { number })}
            subtitle={name}
            leading={<IconBadge icon={channel === 'call' ? Phone : MessageSquare} tone="positive" />}
          />
        ))}
        <ExternalLinkRow
          url={`https://${HELPLINE_DIRECTORY_HOST}`}
          target={HELPLINE_DIRECTORY_HOST}
          title={HELPLINE_DIRECTORY_HOST}
          subtitle={t('directory')}
          leading={<IconBadge icon={Globe} tone="info" />}
        />
      </ListCard>
    </>
  );
}
