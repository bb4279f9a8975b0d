import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components';
import { useRead } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/types';
import { billingService } from '@/services/billing.service';
import { vehiclesService } from '@/services/vehicles.service';
import { PaymentForm } from './PaymentForm';

export function NewPaymentScreen({
  route: { params },
}: ScreenProps<'NewPayment'>): ReactElement {
  const { t } = useTranslation();
  const isRenewal = 'vehicleId' in params;
  const vehicle = useRead(
    vehiclesService.getVehicle,
    isRenewal ? params.vehicleId : skipToken,
  );
  const invoice = useRead(
    billingService.getInvoice,
    isRenewal ? skipToken : params.invoiceId,
  );
  const read = isRenewal ? vehicle : invoice;
  if (!read.data) {
    return <PendingScreen title={t('billing.recordPayment')} read={read} />;
  }
  return <PaymentForm payable={read.data} savedAt={read.savedAt} />;
}
