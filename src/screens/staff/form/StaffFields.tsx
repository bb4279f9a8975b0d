import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Card,
  ChoiceField,
  Pair,
  SectionTitle,
  Text,
  TextField,
} from '@/components';
import type { Form } from '@/hooks/useForm';
import { RoleChoices } from '../roles/RoleChoices';
import type { StaffValues } from './useStaffForm';

interface Props {
  form: Form<StaffValues>;
}

export function PersonFields({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const role = form.field('role');
  return (
    <>
      <SectionTitle title={t('staff.person')} />
      <Card>
        <TextField
          {...form.field('name')}
          label={t('staff.name')}
          keyboard="name"
        />
        <TextField
          {...form.field('email')}
          label={t('access.email')}
          hint={t('staff.emailHint')}
          keyboard="email"
        />
        <ChoiceField
          label={t('staff.role')}
          text={role.value?.name}
          error={role.error}
          renderPicker={close => <RoleChoices {...role} onClose={close} />}
        />
      </Card>
    </>
  );
}

export function RateFields({ form }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('staff.commission')} />
      <Card>
        <Pair>
          <AmountField
            {...form.field('installCommission')}
            label={t('staff.perInstall')}
            placeholder="0"
          />
          <TextField
            {...form.field('renewalCommissionPct')}
            label={t('staff.ofRenewals')}
            placeholder="0"
            keyboard="decimal"
            before={<Text color="muted">%</Text>}
          />
        </Pair>
        <Text variant="secondary">{t('staff.ratesHint')}</Text>
      </Card>
    </>
  );
}
