import type { Instant } from '@installbay/domain/days';
import { hasFee } from '@installbay/domain/renewals/rules';
import { renewalState } from '@installbay/domain/renewals/timing';
import type { Renewal } from '@installbay/domain/renewals/types';
import { makeAndModel } from '@installbay/domain/vehicles/labels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FiguresCard, Hero, Identity, Plate, RECORD_ICONS } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useFormat } from '@/i18n/wording';
import { RenewalPill } from './RenewalPill';

interface Props {
  renewal: Renewal;
  savedAt: Instant | null;
}

export function RenewalHero({ renewal, savedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useDates();
  const { renewalExpiry: expiry, renewalFee } = renewal;
  const hasExpired = expiry && renewalState(expiry, today) === 'overdue';
  const notSet = t('renewals.notSet');
  return (
    <Hero
      savedAt={savedAt}
      card={
        <FiguresCard
          figures={[
            {
              label: t(hasExpired ? 'renewals.expired' : 'renewals.expires'),
              value: expiry ? format.day(expiry) : notSet,
              color: hasExpired ? 'danger' : 'brand',
            },
            {
              label: t('renewals.fee'),
              value: hasFee(renewal) ? format.money(renewalFee) : notSet,
            },
          ]}
        />
      }
    >
      <Identity
        mark={RECORD_ICONS.renewal}
        title={<Plate plate={renewal.plate} />}
        lines={[makeAndModel(renewal)]}
        badges={<RenewalPill renewal={renewal} />}
      />
    </Hero>
  );
}
