import type { CustomerDetail } from '@installbay/domain/customers/types';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components';
import { useStack } from '@/navigation/useStack';
import { DeleteCustomerSheet } from './DeleteCustomerSheet';

export function CustomerMenu({
  customer,
}: {
  customer: CustomerDetail;
}): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <MenuButton
        title={customer.name}
        actions={[
          {
            label: t('customers.edit'),
            icon: Pencil,
            onPress: () => stack.push('EditCustomer', { id: customer.id }),
          },
          !customer.deletedAt && {
            label: t('customers.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
      {isDeleting && (
        <DeleteCustomerSheet
          customer={customer}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
