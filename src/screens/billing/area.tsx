import { RECORD_ICONS } from '@/components';
import type { Area } from '@/navigation/area';
import { Stack } from '@/navigation/Stack';
import { InvoiceScreen } from './invoice/InvoiceScreen';
import { EditInvoiceScreen } from './invoiceForm/EditInvoiceScreen';
import { NewInvoiceScreen } from './invoiceForm/NewInvoiceScreen';
import { InvoiceListScreen } from './InvoiceListScreen';
import { PaymentScreen } from './payment/PaymentScreen';
import { NewPaymentScreen } from './paymentForm/NewPaymentScreen';
import { PaymentListScreen } from './PaymentListScreen';

export const billingArea: Area = {
  screens: can =>
    can('billing.view') && (
      <>
        <Stack.Screen name="InvoiceList" component={InvoiceListScreen} />
        <Stack.Screen name="Invoice" component={InvoiceScreen} />
        <Stack.Screen name="PaymentList" component={PaymentListScreen} />
        <Stack.Screen name="Payment" component={PaymentScreen} />
        {can('billing.write') && (
          <>
            <Stack.Screen name="NewInvoice" component={NewInvoiceScreen} />
            <Stack.Screen name="EditInvoice" component={EditInvoiceScreen} />
            <Stack.Screen name="NewPayment" component={NewPaymentScreen} />
          </>
        )}
      </>
    ),
  menu: [
    {
      group: 'money',
      icon: RECORD_ICONS.invoice,
      label: 'billing.invoices.title',
      hint: 'billing.invoices.menuHint',
      isAllowed: can => can('billing.view'),
      open: stack => stack.push('InvoiceList'),
    },
    {
      group: 'money',
      icon: RECORD_ICONS.payment,
      label: 'billing.payments.title',
      hint: 'billing.payments.menuHint',
      isAllowed: can => can('billing.view'),
      open: stack => stack.push('PaymentList'),
    },
  ],
};
