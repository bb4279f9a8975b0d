import { whyNotDeleteRole } from '@installbay/domain/staff/rules';
import type { RoleSummary } from '@installbay/domain/staff/types';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, IconButton, Sheet, Text } from '@/components';
import { useSave } from '@/hooks/useSave';
import { useWording } from '@/i18n/wording';
import { staffService } from '@/services/staff.service';

interface Props {
  role: RoleSummary;
  onDeleted(): void;
}

export function DeleteRoleButton({ role, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const { explain } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const obstacle = whyNotDeleteRole(role);
  const deletion = useSave(staffService.deleteRole, {
    onSaved() {
      close();
      onDeleted();
    },
  });

  function close(): void {
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        label={t('staff.roles.delete')}
        icon={Trash}
        tone="glass"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && obstacle && (
        <Sheet title={t('staff.roles.inUse')} onClose={close}>
          <Text color="muted">{explain(obstacle)}</Text>
          <Button label={t('common.close')} look="outline" onPress={close} />
        </Sheet>
      )}
      {isOpen && !obstacle && (
        <ConfirmSheet
          title={t('staff.roles.deleteTitle')}
          message={t('staff.roles.deleteMessage', { role: role.name })}
          confirm={{
            label: t('staff.roles.delete'),
            onPress: () => deletion.run(role.id),
          }}
          isDestructive
          save={deletion}
          onClose={close}
        />
      )}
    </>
  );
}
