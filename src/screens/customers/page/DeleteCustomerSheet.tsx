import type { CustomerDetail } from '@installbay/domain/customers/types';
import { isMoreThan, type Money } from '@installbay/domain/money';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, RECORD_ICONS, RecordRow, RowGroup } from '@/components';
import { useSave } from '@/hooks/useSave';
import { useToast } from '@/hooks/useToast';
import { useStack } from '@/navigation/useStack';
import { customersService } from '@/services/customers.service';
import { FittedTrackers } from './FittedTrackers';

interface Props {
  customer: CustomerDetail;
  onClose(): void;
}

export function DeleteCustomerSheet({
  customer,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const toast = useToast();
  const { id, name, hasHistory, balance, scheduledJobCount = 0 } = customer;
  const save = useSave(customersService.deleteCustomer, {
    onSaved() {
      toast(t('customers.wasDeleted', { name }));
      onClose();
      stack.goBack();
    },
  });
  return (
    <ConfirmSheet
      title={t('customers.deleting.title', { name })}
      message={t(`customers.deleting.${hasHistory ? 'kept' : 'forGood'}`)}
      confirm={{ label: t('customers.delete'), onPress: () => save.run(id) }}
      isDestructive
      save={save}
      onClose={onClose}
    >
      {hasHistory && (
        <RowGroup>
          {balance !== undefined && <Debt balance={balance} />}
          <FittedTrackers customer={customer} />
          {scheduledJobCount > 0 && (
            <RecordRow
              icon={Wrench}
              tone="accent"
              title={t('customers.deleting.jobs', { count: scheduledJobCount })}
              subtitle={t('customers.deleting.jobsDetail')}
            />
          )}
        </RowGroup>
      )}
    </ConfirmSheet>
  );
}

function Debt({ balance }: { balance: Money }): ReactElement {
  const { t } = useTranslation();
  return isMoreThan(balance, '0') ? (
    <RecordRow
      icon={RECORD_ICONS.invoice}
      tone="accent"
      title={t('customers.deleting.owes', { balance })}
      subtitle={t('customers.deleting.owesDetail')}
    />
  ) : (
    <RecordRow
      icon={RECORD_ICONS.invoice}
      title={t('customers.deleting.owesNothing')}
    />
  );
}
