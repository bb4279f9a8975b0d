import { UNIT_KINDS } from '@installbay/domain/stock/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Bar,
  Card,
  Change,
  Column,
  IconTile,
  Pill,
  Plate,
  RECORD_ICONS,
  Row,
  SectionTitle,
  Text,
  UnitStatusPill,
} from '@/components';
import { colors, corners, spacing, type ColorName } from '@/theme';

const PICTURED_SHELF = [
  { model: 'FMB920', units: 86 },
  { model: 'GV57', units: 41 },
  { model: 'GT06N', units: 7 },
];

const PICTURED_RENEWALS = [
  { plate: 'KCU 660P', standing: 'late', tone: 'danger' },
  { plate: 'KDE 118A', standing: 'due', tone: 'accent' },
  { plate: 'KDG 482M', standing: 'renewed', tone: 'success' },
] as const;

/** What the app does best, each pictured with the parts that its real screens are made of. */
export function Features(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Feature name="installs" ground="accentTint">
        {UNIT_KINDS.map(kind => (
          <Row key={kind} gap="small">
            <IconTile icon={RECORD_ICONS[kind]} size={32} />
            <Text variant="strong">{t(`unitKind.${kind}`)}</Text>
            <Column grows>
              <Change
                from={<UnitStatusPill status="in_stock" />}
                to={<UnitStatusPill status="installed" />}
              />
            </Column>
          </Row>
        ))}
      </Feature>
      <Feature name="stock" ground="brandTint">
        {PICTURED_SHELF.map(({ model, units }) => (
          <Bar
            key={model}
            label={model}
            value={t('explore.stock.onShelf', { units })}
            share={units / 100}
          />
        ))}
      </Feature>
      <Feature name="renewals" ground="successTint">
        {PICTURED_RENEWALS.map(({ plate, standing, tone }) => (
          <Row key={plate}>
            <Column grows>
              <Plate plate={plate} />
            </Column>
            <Pill label={t(`explore.renewals.${standing}`)} tone={tone} />
          </Row>
        ))}
      </Feature>
    </>
  );
}

interface FeatureProps {
  name: 'installs' | 'stock' | 'renewals';
  ground: ColorName;
  /** The picture. A screen reader skips it. */
  children: ReactNode;
}

function Feature({ name, ground, children }: FeatureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t(`explore.${name}.section`)} />
      <Card style={styles.feature}>
        <View
          aria-hidden
          style={[styles.picture, { backgroundColor: colors[ground] }]}
        >
          <Card isRaised>{children}</Card>
        </View>
        <View style={styles.words}>
          <Text variant="title">{t(`explore.${name}.title`)}</Text>
          <Text color="muted">{t(`explore.${name}.text`)}</Text>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  feature: { gap: 0, padding: 0 },
  picture: {
    overflow: 'hidden',
    paddingHorizontal: spacing.side,
    paddingVertical: spacing.wide,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
  },
  words: { gap: spacing.tight, padding: spacing.inside },
});
