import type { Customer } from '@installbay/domain/customers/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton, RECORD_ICONS, RecordRow } from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { dotted } from '@/utils/dotted';

export function OwnerRow({
  id,
  name,
  phone,
  deletedAt,
}: Pick<Customer, 'id' | 'name' | 'phone' | 'deletedAt'>): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  return (
    <RecordRow
      icon={RECORD_ICONS.customer}
      title={name}
      subtitle={dotted(deletedAt && t('vehicles.page.ownerDeleted'), phone)}
      control={<CallButton name={name} phone={phone} />}
      onPress={links.customer(id)}
    />
  );
}
