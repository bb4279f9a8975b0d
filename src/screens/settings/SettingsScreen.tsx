import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Body,
  Card,
  Divider,
  Fact,
  Header,
  Hero,
  Identity,
  RECORD_ICONS,
  RecordRow,
  RowGroup,
  Screen,
  SectionTitle,
  Text,
} from '@/components';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/wording';
import type { ScreenProps } from '@/navigation/types';
import { SwitchCompany } from '@/screens/access/SwitchCompany';
import { LockSetting } from '@/screens/lock/LockSetting';
import { dotted } from '@/utils/dotted';
import { AppVersion } from './AppVersion';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { company, staff } = useSession();
  return (
    <Screen>
      <Header title={t('settings.title')} glows />
      <Body>
        <Hero card={<CompanySettings />}>
          <Identity
            mark={RECORD_ICONS.customer}
            title={company.name}
            lines={[t('settings.companyCode', { code: company.code })]}
          />
        </Hero>
        <SectionTitle title={t('settings.thisPhone')} />
        <Card>
          <LockSetting />
        </Card>
        <SectionTitle title={t('settings.groups.account')} />
        <RowGroup>
          <RecordRow
            icon={KeyRound}
            tone="accent"
            title={t('settings.changePassword')}
            subtitle={staff.email}
            onPress={() => navigation.push('ChangePassword')}
          />
          <SwitchCompany look="row" />
        </RowGroup>
        <SignOutButton />
        <AppVersion />
      </Body>
    </Screen>
  );
}

function CompanySettings(): ReactElement {
  const { t } = useTranslation();
  const { currency, locale, timeZone } = useSession().company;
  const { currencySymbol } = useFormat();
  return (
    <Card isRaised>
      <Fact
        label={t('settings.currency')}
        value={dotted(
          currency,
          currencySymbol === currency ? null : currencySymbol,
        )}
      />
      <Fact
        label={t('settings.language')}
        value={dotted(t('settings.nameOfThisLanguage'), locale)}
      />
      <Fact
        label={t('settings.timeZone')}
        value={timeZone.replace(/_/g, ' ')}
      />
      <Divider />
      <Text variant="secondary">{t('settings.fixedAtSetUp')}</Text>
    </Card>
  );
}
