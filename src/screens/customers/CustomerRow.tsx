import type { CustomerSummary } from '@installbay/domain/customers/types';
import { isMoreThan } from '@installbay/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton, Monogram, RecordRow, Text } from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { dotted } from '@/utils/dotted';
import { unbroken } from '@/utils/unbroken';

export function CustomerRow({
  customer,
}: {
  customer: CustomerSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { id, name, phone, vehicleCount, balance = '0' } = customer;
  const vehicles = t('customers.vehicleCount', { count: vehicleCount });
  // The debt has a line of its own, so that a long name and a large amount both fit.
  const lines = (
    <>
      <Text variant="heading" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="secondary">{dotted(phone, unbroken(vehicles))}</Text>
      {isMoreThan(balance, '0') && (
        <Text variant="control" color="accentText">
          {t('customers.owes', { balance })}
        </Text>
      )}
    </>
  );
  return (
    <RecordRow
      leading={<Monogram of={name} />}
      title={lines}
      control={<CallButton name={name} phone={phone} tone="neutral" />}
      onPress={useLinks().customer(id)}
    />
  );
}
