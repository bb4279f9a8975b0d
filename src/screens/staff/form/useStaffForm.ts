import type { Format } from '@installbay/domain/format';
import { staffSchema } from '@installbay/domain/staff/schemas';
import type {
  StaffMember,
  StaffWithPassword,
} from '@installbay/domain/staff/types';
import type { Choice } from '@/components';
import { useForm, type Form } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/wording';
import { staffService } from '@/services/staff.service';

export interface StaffValues {
  name: string;
  email: string;
  role: Choice | null;
  active: boolean;
  installCommission: string;
  renewalCommissionPct: string;
}

const NEWCOMER: StaffValues = {
  name: '',
  email: '',
  role: null,
  active: true,
  installCommission: '',
  renewalCommissionPct: '',
};

function valuesOf(person: StaffMember, format: Format): StaffValues {
  return {
    name: person.name,
    email: person.email,
    role: { id: person.roleId, name: person.roleName },
    active: person.active,
    installCommission: format.amount(person.installCommission),
    renewalCommissionPct: format.amount(person.renewalCommissionPct),
  };
}

/** `person` is null for someone new. */
export function useStaffForm(
  person: StaffMember | null,
  onSaved: (saved: StaffWithPassword) => void,
): Form<StaffValues> {
  const format = useFormat();
  const isOwn = useSession().staff.id === person?.id;
  return useForm({
    draftName: `staff/${person?.id ?? 'new'}`,
    initialValues: person ? valuesOf(person, format) : NEWCOMER,
    schema: staffSchema,
    toInput: (values, amountIn) => ({
      ...values,
      roleId: values.role?.id,
      // A blank rate means no commission.
      installCommission:
        amountIn('installCommission', values.installCommission) || '0',
      renewalCommissionPct:
        amountIn('renewalCommissionPct', values.renewalCommissionPct) || '0',
    }),
    endpoint: staffService.saveStaffMember,
    toRequest: input => ({ ...input, id: person?.id, isOwn }),
    onSaved,
  });
}
