import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Body,
  Card,
  Header,
  Hero,
  Identity,
  Pill,
  RECORD_ICONS,
  RecordRow,
  RowGroup,
  Screen,
  SectionTitle,
} from '@/components';
import { useSession } from '@/hooks/useSession';
import { MENU_GROUPS, type MenuEntry } from '@/navigation/area';
import { placesFor } from '@/navigation/areas';
import { useStack } from '@/navigation/useStack';
import { spacing, type Tone } from '@/theme';
import { AppVersion } from './AppVersion';
import { SignOutButton } from './SignOutButton';

const GROUP_TONES: Record<MenuEntry['group'], Tone> = {
  work: 'neutral',
  money: 'success',
  company: 'accent',
  account: 'neutral',
};

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { staff, role, company, can } = useSession();
  const { menu } = placesFor(can);
  const groups = MENU_GROUPS.filter(group =>
    menu.some(entry => entry.group === group),
  );
  const companyCard = (
    <Card isRaised style={styles.companyCard}>
      <RecordRow
        icon={RECORD_ICONS.customer}
        tone="brand"
        title={company.name}
        subtitle={t('settings.companyCode', { code: company.code })}
      />
    </Card>
  );

  return (
    <Screen>
      <Header title={t('settings.more')} glows />
      <Body>
        <Hero card={companyCard}>
          <Identity
            mark={staff.name}
            title={staff.name}
            lines={[staff.email]}
            badges={<Pill label={role.name} tone="accent" />}
          />
        </Hero>
        {groups.map(group => (
          <Fragment key={group}>
            <SectionTitle title={t(`settings.groups.${group}`)} />
            <RowGroup>
              {menu
                .filter(entry => entry.group === group)
                .map(entry => (
                  <RecordRow
                    key={entry.label}
                    icon={entry.icon}
                    tone={GROUP_TONES[group]}
                    title={t(entry.label)}
                    subtitle={t(entry.hint)}
                    onPress={() => entry.open(stack)}
                  />
                ))}
            </RowGroup>
          </Fragment>
        ))}
        <SignOutButton />
        <AppVersion />
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  companyCard: { paddingVertical: spacing.tight },
});
