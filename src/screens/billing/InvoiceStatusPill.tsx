import type { InvoiceStatus } from '@installbay/domain/billing/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components';
import type { Tone } from '@/theme';

const TONES: Record<InvoiceStatus, Tone> = {
  open: 'neutral',
  partial: 'accent',
  paid: 'success',
  void: 'neutral',
};

export function InvoiceStatusPill({
  status,
}: {
  status: InvoiceStatus;
}): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`invoiceStatus.${status}`)} tone={TONES[status]} />;
}
