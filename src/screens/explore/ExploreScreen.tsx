import ChartColumn from 'lucide-react-native/icons/chart-column';
import Globe from 'lucide-react-native/icons/globe';
import Send from 'lucide-react-native/icons/send';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Body,
  Button,
  Column,
  Footer,
  Header,
  Hero,
  RecordRow,
  RowGroup,
  Screen,
  SectionTitle,
  Text,
} from '@/components';
import type { ScreenProps } from '@/navigation/types';
import { Features } from './Features';
import { InstallScene } from './InstallScene';
import { SalesLinks } from './SalesLinks';
import { TrackingAppPointer } from './TrackingAppPointer';

const BENEFITS = [
  { name: 'server', icon: Server },
  { name: 'roles', icon: ShieldCheck },
  { name: 'reports', icon: ChartColumn },
  { name: 'signal', icon: WifiOff },
  { name: 'regional', icon: Globe },
] as const;

export function ExploreScreen({
  navigation,
}: ScreenProps<'Explore'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('explore.title')} glows />
      <Body>
        <Hero card={<SalesLinks />}>
          <Column gap="small">
            <InstallScene />
            <Text
              role="heading"
              variant="figure"
              color="onBrand"
              align="center"
            >
              {t('explore.headline')}
            </Text>
            <Text color="mutedOnBrand" align="center">
              {t('explore.pitch')}
            </Text>
          </Column>
        </Hero>
        <Features />
        <SectionTitle title={t('explore.yours')} />
        <RowGroup>
          {BENEFITS.map(({ name, icon }) => (
            <RecordRow
              key={name}
              icon={icon}
              title={t(`explore.benefits.${name}.title`)}
              subtitle={t(`explore.benefits.${name}.text`)}
            />
          ))}
        </RowGroup>
        <TrackingAppPointer />
      </Body>
      <Footer>
        <Button
          label={t('explore.quote.title')}
          icon={Send}
          grows
          onPress={() => navigation.navigate('QuoteForm')}
        />
      </Footer>
    </Screen>
  );
}
