import KeyRound from 'lucide-react-native/icons/key-round';
import ShareIcon from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import {
  Body,
  Button,
  Card,
  Column,
  Divider,
  Fact,
  Footer,
  Header,
  Hero,
  Identity,
  Notice,
  SaveProblem,
  Screen,
  Text,
} from '@/components';
import { useSave } from '@/hooks/useSave';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/types';
import { staffService } from '@/services/staff.service';

/** All that someone needs to sign in. A replayed save has no password, so it offers a new one. */
export function OneTimePasswordScreen({
  route,
  navigation,
}: ScreenProps<'OneTimePassword'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { company } = useSession();
  const { id, name, email, roleName, oneTimePassword } = route.params.person;
  const reset = useSave(staffService.resetPassword, {
    onSaved: person => navigation.setParams({ person }),
  });

  function share(): void {
    const message = t('staff.password.shareMessage', {
      company: company.name,
      code: company.code,
      email,
      password: oneTimePassword,
    });
    Share.share({ message }).catch(() =>
      toast(t('common.noAppForThis'), 'danger'),
    );
  }

  const details = (
    <Card isRaised>
      <Fact label={t('access.companyCode')} value={company.code} />
      <Fact label={t('access.email')} value={email} />
      {oneTimePassword !== undefined && (
        <>
          <Divider />
          <Column gap="tight" align="center">
            <Text variant="label">{t('staff.password.oneTime')}</Text>
            <Text variant="figure" align="center" selectable>
              {oneTimePassword}
            </Text>
          </Column>
        </>
      )}
    </Card>
  );
  const outcome = oneTimePassword ? 'shownOnce' : 'lost';

  return (
    <Screen>
      <Header title={t('staff.password.title')} exit="close" glows />
      <Body>
        <Hero card={details}>
          <Identity mark={name} title={name} lines={[roleName]} />
        </Hero>
        <Notice
          tone="accent"
          title={t(`staff.password.${outcome}`)}
          detail={t(`staff.password.${outcome}Detail`)}
        />
      </Body>
      <Footer
        notice={
          <SaveProblem failure={reset.failure} onRetry={() => reset.run(id)} />
        }
      >
        <Button
          label={t('common.done')}
          look="outline"
          onPress={navigation.goBack}
        />
        {oneTimePassword ? (
          <Button
            label={t('staff.password.share')}
            icon={ShareIcon}
            grows
            onPress={share}
          />
        ) : (
          <Button
            label={t('staff.password.getAnother')}
            icon={KeyRound}
            grows
            isBusy={reset.isSaving}
            onPress={() => reset.run(id)}
          />
        )}
      </Footer>
    </Screen>
  );
}
