import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BrandScreen,
  Button,
  Card,
  Column,
  Logo,
  Monogram,
  Notice,
  Row,
  Text,
} from '@/components';
import { useStoreState } from '@/store/hooks';
import { MOST_FAILURES, selectTriesLeft } from '@/store/lock.slice';
import { spacing } from '@/theme';

interface Props {
  onUnlock(): void;
  onUsePassword(): void;
}

export function LockScreen({ onUnlock, onUsePassword }: Props): ReactElement {
  const { t } = useTranslation();
  const { company, person } = useStoreState(state => state.session);
  const isOnline = useStoreState(state => state.connection.isOnline);
  const triesLeft = useStoreState(selectTriesLeft);
  const name = person?.staff.name ?? '';
  return (
    <BrandScreen>
      <View style={styles.masthead}>
        <Logo />
        <Column gap="tight">
          <Text role="heading" variant="figure" color="onBrand" align="center">
            {t('lock.title')}
          </Text>
          <Text color="mutedOnBrand" align="center">
            {t('lock.hint')}
          </Text>
        </Column>
      </View>
      <Card isRaised>
        <Row>
          <Monogram of={name} />
          <Column gap="hair" grows>
            <Text variant="heading" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {company?.name}
            </Text>
          </Column>
        </Row>
        {triesLeft < MOST_FAILURES && (
          <Notice
            tone="danger"
            title={t('lock.notRecognised')}
            detail={t('lock.triesLeft', { count: triesLeft })}
          />
        )}
        <Button
          label={t('lock.unlock')}
          icon={Fingerprint}
          onPress={onUnlock}
        />
      </Card>
      {/* With no signal, one stray tap would shut a technician out of their saved jobs. */}
      <Button
        label={t('lock.usePassword')}
        icon={KeyRound}
        look="glass"
        isDisabled={!isOnline}
        onPress={onUsePassword}
      />
      {!isOnline && (
        <Text variant="secondary" color="mutedOnBrand" align="center">
          {t('lock.passwordNeedsSignal')}
        </Text>
      )}
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  masthead: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.side,
    paddingVertical: spacing.side,
  },
});
