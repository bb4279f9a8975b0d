import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Body,
  Button,
  Card,
  Column,
  Fact,
  Footer,
  GlowCap,
  Hero,
  Screen,
  SuccessMark,
  Text,
} from '@/components';
import { useFormat } from '@/i18n/wording';
import type { ScreenProps } from '@/navigation/types';
import { SalesLinks } from './SalesLinks';

export function QuoteSentScreen({
  route,
  navigation,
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
    <Screen>
      <GlowCap />
      <Body>
        <Hero card={summary} isUnderCap>
          <Column align="center" gap="small">
            <SuccessMark />
            <Text
              role="heading"
              variant="figure"
              color="onBrand"
              align="center"
            >
              {t('explore.quote.sent')}
            </Text>
            <Text color="mutedOnBrand" align="center">
              {t('explore.quote.sentMessage')}
            </Text>
          </Column>
        </Hero>
        <SalesLinks />
      </Body>
      <Footer>
        <Button label={t('common.done')} grows onPress={navigation.goBack} />
      </Footer>
    </Screen>
  );
}
