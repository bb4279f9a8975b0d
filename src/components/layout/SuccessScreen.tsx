import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SuccessMark } from '../brand/SuccessMark';
import { Button } from '../buttons/Button';
import { GlowCap } from '../headers/GlowCap';
import { Hero } from '../headers/Hero';
import { Text } from '../text/Text';
import { Body } from './Body';
import { Column } from './Flex';
import { Footer } from './Footer';
import { Screen } from './Screen';

interface Props {
  title: string;
  message: string;
  /** A raised card that sums up what was done. */
  card: ReactNode;
  children: ReactNode;
}

/** The end of a piece of work: a tick, what came of it, and Done. */
export function SuccessScreen({
  title,
  message,
  card,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <GlowCap />
      <Body>
        <Hero card={card} isUnderCap>
          <Column align="center" gap="small">
            <SuccessMark />
            <Text
              role="heading"
              variant="figure"
              color="onBrand"
              align="center"
            >
              {title}
            </Text>
            <Text color="mutedOnBrand" align="center">
              {message}
            </Text>
          </Column>
        </Hero>
        {children}
      </Body>
      <Footer>
        <Button label={t('common.done')} grows onPress={navigation.goBack} />
      </Footer>
    </Screen>
  );
}
