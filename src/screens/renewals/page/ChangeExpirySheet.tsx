import type { Day } from '@installbay/domain/days';
import { expiryChangeSchema } from '@installbay/domain/renewals/schemas';
import type { Renewal } from '@installbay/domain/renewals/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, DayField, Fact, Notice, TextField } from '@/components';
import { useForm } from '@/hooks/useForm';
import { useToast } from '@/hooks/useToast';
import { useFormat } from '@/i18n/wording';
import { renewalsService } from '@/services/renewals.service';

/** What the sheet opens with. */
export interface ExpirySuggestion {
  expiryAfter: Day;
  reason: string;
}

interface Props {
  renewal: Renewal;
  suggestion: ExpirySuggestion;
  onClose(): void;
}

export function ChangeExpirySheet({
  renewal: { id, plate, status, renewalExpiry },
  suggestion,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  // The page may refresh under the sheet, which must not pass for having seen a newer date.
  const [expiryBefore, setExpiryBefore] = useState(renewalExpiry);
  const form = useForm({
    // A draft begun from another date must not replace the one that is suggested now.
    draftName: `expiry/${id}/${suggestion.expiryAfter}`,
    initialValues: suggestion,
    schema: expiryChangeSchema,
    toInput: values => ({ ...values, expiryBefore }),
    endpoint: renewalsService.changeExpiry,
    toRequest: change => ({ id, ...change }),
    onSaved({ renewalExpiry: expiry }) {
      onClose();
      toast(t('renewals.expiryChanged', { plate, expiry }));
    },
  });
  const wasToldOfNewDate =
    form.failure?.kind === 'refused' && expiryBefore !== renewalExpiry;
  if (wasToldOfNewDate) {
    setExpiryBefore(renewalExpiry);
  }

  return (
    <ConfirmSheet
      title={t('renewals.changeExpiry')}
      message={t('renewals.changeExpiryMessage')}
      confirm={{ label: t('renewals.changeExpiry'), onPress: form.submit }}
      save={form}
      onClose={onClose}
    >
      {status === 'pending' && (
        <Notice
          tone="accent"
          title={t('renewals.becomesActive')}
          detail={t('renewals.becomesActiveDetail')}
        />
      )}
      {renewalExpiry && (
        <Fact
          label={t('renewals.presentExpiry')}
          value={format.day(renewalExpiry)}
        />
      )}
      <DayField
        label={t('renewals.newExpiry')}
        {...form.field('expiryAfter')}
      />
      <TextField
        label={t('common.reason')}
        multiline
        {...form.field('reason')}
      />
    </ConfirmSheet>
  );
}
