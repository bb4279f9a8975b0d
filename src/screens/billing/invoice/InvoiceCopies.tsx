import type { InvoiceDetail } from '@installbay/domain/billing/types';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, SaveProblem } from '@/components';
import { useDownload } from '@/hooks/useDownload';
import { invoiceFile } from '@/services/billing.service';
import { usePrintInvoice } from './usePrintInvoice';

/** The two ways to hand the customer a copy: on paper and as a PDF. */
export function InvoiceCopies({
  invoice,
}: {
  invoice: InvoiceDetail;
}): ReactElement {
  const { t } = useTranslation();
  const print = usePrintInvoice(invoice);
  const download = useDownload();
  return (
    <>
      <Row align="stretch">
        <Button
          label={t('billing.invoice.print')}
          icon={Printer}
          look="outline"
          grows
          isCompact
          onPress={print}
        />
        <Button
          label={t('billing.invoice.share')}
          icon={Share}
          look="outline"
          grows
          isCompact
          isBusy={download.pending !== null}
          onPress={() => download.share(invoiceFile(invoice))}
        />
      </Row>
      <SaveProblem failure={download.failure} onRetry={download.retry} />
    </>
  );
}
