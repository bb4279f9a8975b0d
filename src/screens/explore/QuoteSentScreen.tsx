import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact, SuccessScreen } from '@/components';
import { useFormat } from '@/i18n/wording';
import type { ScreenProps } from '@/navigation/types';
import { SalesLinks } from './SalesLinks';

export function QuoteSentScreen({
  route,
}: ScreenProps<'QuoteSent'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { company, contact, fleetSize, country } = route.params.request;
  const summary = (
    <Card isRaised>
      <Fact label={t('explore.quote.company')} value={company} />
      <Fact label={t('explore.quote.contact')} value={contact} />
      <Fact
        label={t('explore.quote.fleetSize')}
        value={format.number(fleetSize)}
      />
      <Fact label={t('explore.quote.country')} value={country} />
    </Card>
  );

  return (
    <SuccessScreen
      title={t('explore.quote.sent')}
      message={t('explore.quote.sentMessage')}
      card={summary}
    >
      <SalesLinks />
    </SuccessScreen>
  );
}
