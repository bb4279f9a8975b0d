import LogOut from 'lucide-react-native/icons/log-out';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Body,
  Button,
  ConfirmSheet,
  Header,
  Monogram,
  Pill,
  RecordRow,
  RowGroup,
  Screen,
  SectionTitle,
} from '@/components';
import { useSession } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { MENU_GROUPS } from '@/navigation/area';
import { placesFor } from '@/navigation/areas';
import { useStack } from '@/navigation/useStack';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { staff, role, company, can } = useSession();
  const { signOut } = useSignOut();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const { menu } = placesFor(can);
  const groups = MENU_GROUPS.filter(group =>
    menu.some(entry => entry.group === group),
  );

  return (
    <Screen>
      <Header title={t('settings.more')} subtitle={company.name} />
      <Body>
        <RowGroup>
          <RecordRow
            leading={<Monogram of={staff.name} />}
            title={staff.name}
            subtitle={staff.email}
            trailing={<Pill label={role.name} />}
          />
        </RowGroup>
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
                    title={t(entry.label)}
                    subtitle={t(entry.hint)}
                    onPress={() => entry.open(stack)}
                  />
                ))}
            </RowGroup>
          </Fragment>
        ))}
        <Button
          label={t('settings.signOut')}
          icon={LogOut}
          look="outline"
          onPress={() => setIsSigningOut(true)}
        />
      </Body>
      {isSigningOut && (
        <ConfirmSheet
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirm={{ label: t('settings.signOut'), onPress: signOut }}
          onClose={() => setIsSigningOut(false)}
        />
      )}
    </Screen>
  );
}
