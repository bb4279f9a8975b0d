import type { Customer } from '@installbay/domain/customers/types';
import { JOB_PERMISSIONS } from '@installbay/domain/permissions';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footer, RECORD_ICONS, SaveProblem } from '@/components';
import { useSave } from '@/hooks/useSave';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useStack } from '@/navigation/useStack';
import { customersService } from '@/services/customers.service';

export function CustomerFooter({
  customer: { id, name, deletedAt },
}: {
  customer: Customer;
}): ReactElement | null {
  const { t } = useTranslation();
  const stack = useStack();
  const { can } = useSession();
  if (deletedAt) {
    return can('customers.write') ? <RestoreFooter id={id} /> : null;
  }
  if (!can(...JOB_PERMISSIONS, 'billing.write')) {
    return null;
  }
  return (
    <Footer>
      {can(...JOB_PERMISSIONS) && (
        <Button
          label={t('customers.page.newJob')}
          icon={RECORD_ICONS.install}
          look={can('billing.write') ? 'outline' : 'accent'}
          grows
          onPress={() => stack.push('NewJob', { customer: { id, name } })}
        />
      )}
      {can('billing.write') && (
        <Button
          label={t('customers.page.newInvoice')}
          icon={RECORD_ICONS.invoice}
          grows
          onPress={() => stack.push('NewInvoice', { customer: { id, name } })}
        />
      )}
    </Footer>
  );
}

function RestoreFooter({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const save = useSave(customersService.restoreCustomer, {
    onSaved: ({ name }) => toast(t('customers.wasRestored', { name })),
  });
  const restore = (): Promise<void> => save.run(id);
  return (
    <Footer notice={<SaveProblem failure={save.failure} onRetry={restore} />}>
      <Button
        label={t('customers.restore')}
        icon={ArchiveRestore}
        grows
        isBusy={save.isSaving}
        onPress={restore}
      />
    </Footer>
  );
}
