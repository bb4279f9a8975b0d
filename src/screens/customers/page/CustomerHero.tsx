import type { CustomerDetail } from '@installbay/domain/customers/types';
import type { Instant } from '@installbay/domain/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FiguresCard, Hero, Identity, Notice, type Figure } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useFormat } from '@/i18n/wording';

interface Props {
  customer: CustomerDetail;
  savedAt: Instant | null;
}

export function CustomerHero({ customer, savedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { dayOf } = useDates();
  const { name, balance, dueCount, overdueCount, deletedAt } = customer;

  /** The most pressing thing that this person may know about the trackers. */
  function trackerFigure(): Figure {
    if (dueCount === undefined) {
      const value = format.number(customer.activeCount);
      return { label: t('customers.page.trackers'), value };
    }
    if (overdueCount) {
      const value = format.number(overdueCount);
      return { label: t('customers.page.overdue'), value, color: 'danger' };
    }
    return {
      label: t('customers.page.dueSoon'),
      value: format.number(dueCount),
      color: dueCount > 0 ? 'accentText' : undefined,
    };
  }

  const figures = [
    {
      label: t('customers.page.vehicles'),
      value: format.number(customer.vehicleCount),
    },
    balance !== undefined && {
      label: t('customers.page.balance'),
      value: format.money(balance),
    },
    trackerFigure(),
  ];

  return (
    <>
      <Hero savedAt={savedAt} card={<FiguresCard figures={figures} />}>
        <Identity
          mark={name}
          title={name}
          lines={[customer.phone, customer.email, customer.address]}
        />
      </Hero>
      {deletedAt && (
        <Notice
          tone="accent"
          title={t('customers.page.deletedOn', { day: dayOf(deletedAt) })}
          detail={t('customers.page.deletedDetail')}
        />
      )}
    </>
  );
}
