import {
  whyNotEdit,
  whyNotVoid,
} from '@installbay/domain/billing/invoiceRules';
import type { Invoice } from '@installbay/domain/billing/types';
import type { Refusal } from '@installbay/domain/refusals';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton, ReasonSheet, type MenuAction } from '@/components';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/i18n/wording';
import { useStack } from '@/navigation/useStack';
import { billingService } from '@/services/billing.service';

export function InvoiceMenu({
  invoice,
}: {
  invoice: Invoice;
}): ReactElement | null {
  const { t } = useTranslation();
  const { explain } = useWording();
  const { can, role } = useSession();
  const stack = useStack();
  const toast = useToast();
  const [isVoiding, setIsVoiding] = useState(false);
  if (invoice.status === 'void') {
    return null;
  }

  /** An action that a payment stands in the way of stays in the menu, to say so. */
  function unless(reason: Refusal | null, action: MenuAction): MenuAction {
    const hint = reason && explain(reason);
    return hint
      ? { ...action, hint, onPress: () => toast(hint, 'danger') }
      : action;
  }

  return (
    <>
      <MenuButton
        title={invoice.number}
        actions={[
          can('billing.write') &&
            unless(whyNotEdit(invoice, role), {
              label: t('common.edit'),
              icon: Pencil,
              onPress: () => stack.push('EditInvoice', { id: invoice.id }),
            }),
          can('staff.admin') &&
            unless(whyNotVoid(invoice), {
              label: t('billing.invoice.void'),
              icon: Ban,
              isDestructive: true,
              onPress: () => setIsVoiding(true),
            }),
        ]}
      />
      {isVoiding && (
        <ReasonSheet
          id={invoice.id}
          endpoint={billingService.voidInvoice}
          title={t('billing.invoice.voidTitle', { invoice: invoice.number })}
          message={t('billing.invoice.voidMessage', {
            customer: invoice.customerName,
            balance: invoice.balance,
          })}
          confirmLabel={t('billing.invoice.void')}
          onSaved={() =>
            toast(t('billing.invoice.voided', { invoice: invoice.number }))
          }
          onClose={() => setIsVoiding(false)}
        />
      )}
    </>
  );
}
