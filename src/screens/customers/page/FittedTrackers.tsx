import type { CustomerDetail } from '@installbay/domain/customers/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  Plate,
  RECORD_ICONS,
  RecordRow,
  Row,
  Text,
} from '@/components';

export function FittedTrackers({
  customer: { activeCount, activePlates },
}: {
  customer: CustomerDetail;
}): ReactElement {
  const { t } = useTranslation();
  if (activeCount === 0) {
    return (
      <RecordRow
        icon={RECORD_ICONS.device}
        title={t('customers.deleting.noTrackers')}
      />
    );
  }
  const unnamedCount = activeCount - activePlates.length;
  const plates = (
    <Column gap="small">
      <Text variant="heading">
        {t('customers.deleting.trackers', { count: activeCount })}
      </Text>
      <Row gap="tight" wraps>
        {activePlates.map(plate => (
          <Plate key={plate} plate={plate} />
        ))}
        {unnamedCount > 0 && (
          <Text variant="secondary">
            {t('customers.deleting.morePlates', { count: unnamedCount })}
          </Text>
        )}
      </Row>
    </Column>
  );
  return <RecordRow icon={RECORD_ICONS.device} tone="accent" title={plates} />;
}
