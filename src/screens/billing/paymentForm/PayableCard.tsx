import { isPastDue } from '@installbay/domain/billing/invoiceRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  IconTile,
  Plate,
  RECORD_ICONS,
  Row,
  Text,
  type IconSource,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import { useFormat } from '@/i18n/wording';
import { spacing } from '@/theme';
import { isRenewal, owedOn, type Payable } from './paymentValues';

export function PayableCard({ payable }: { payable: Payable }): ReactElement {
  const { t } = useTranslation();
  const { today } = useDates();
  const owed = useFormat().money(owedOn(payable));

  if (!isRenewal(payable)) {
    return (
      <OwedCard
        icon={RECORD_ICONS.invoice}
        isLate={isPastDue(payable, today)}
        title={<Text variant="heading">{payable.number}</Text>}
        date={t('billing.dueOn', { day: payable.dueDate })}
        label={t('billing.balance')}
        owed={owed}
      />
    );
  }
  const day = payable.renewalExpiry;
  const hasExpired = day !== null && day < today;
  const tense = hasExpired ? 'expired' : 'expires';
  return (
    <OwedCard
      icon={RECORD_ICONS.renewal}
      isLate={hasExpired}
      title={<Plate plate={payable.plate} />}
      date={day && t(`billing.paymentForm.${tense}`, { day })}
      label={t('billing.paymentForm.fee')}
      owed={owed}
    />
  );
}

interface OwedCardProps {
  icon: IconSource;
  isLate: boolean;
  title: ReactElement;
  date: string | null;
  label: string;
  owed: string;
}

/** A long amount drops to a line of its own, rather than shorten the plate. */
function OwedCard({
  icon,
  isLate,
  title,
  date,
  label,
  owed,
}: OwedCardProps): ReactElement {
  return (
    <Card>
      <Row wraps>
        <IconTile icon={icon} tone={isLate ? 'danger' : 'accent'} />
        <View style={styles.record}>
          {title}
          {date ? <Text variant="secondary">{date}</Text> : null}
        </View>
        <View style={styles.owed}>
          <Text variant="label">{label}</Text>
          <Text variant="heading">{owed}</Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  record: { flexGrow: 1, flexBasis: 125, gap: spacing.hair },
  owed: { marginLeft: 'auto', alignItems: 'flex-end', gap: spacing.hair },
});
