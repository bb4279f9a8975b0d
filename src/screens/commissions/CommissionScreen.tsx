import type { CommissionMonth } from '@installbay/domain/commissions/types';
import { firstDayOf } from '@installbay/domain/days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FiguresCard,
  Header,
  Hero,
  PagedList,
  PendingScreen,
  RECORD_ICONS,
  Screen,
  SectionTitle,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import { useList } from '@/hooks/useList';
import { useRead } from '@/hooks/useRead';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/wording';
import type { ScreenProps } from '@/navigation/types';
import { commissionsService } from '@/services/commissions.service';
import { dotted } from '@/utils/dotted';
import { CommissionRow } from './CommissionRow';
import { MonthColumns } from './MonthColumns';

export function CommissionScreen({
  route,
}: ScreenProps<'Commission'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { staff } = useSession();
  const { today } = useDates();
  const person = route.params?.person;
  const staffId = person?.id ?? staff.id;
  const [month, setMonth] = useState(firstDayOf('month', today));
  const months = useRead(commissionsService.listCommissionMonths, staffId);
  const lines = useList(commissionsService.listCommissions, { staffId, month });
  const title = t(person ? 'commissions.title' : 'commissions.mine');

  if (!months.data) {
    return <PendingScreen title={title} read={months} />;
  }
  return (
    <Screen>
      <Header
        title={title}
        subtitle={dotted(format.month(month), person?.name)}
        glows
      />
      <PagedList
        list={lines}
        layout="rows"
        header={
          <>
            <Hero
              savedAt={lines.savedAt ?? months.savedAt}
              card={
                <MonthFigures
                  {...months.data.items.find(item => item.month === month)}
                />
              }
            />
            <MonthColumns
              months={months.data.items}
              value={month}
              onChange={setMonth}
            />
            {lines.items.length > 0 && (
              <SectionTitle title={format.month(month)} />
            )}
          </>
        }
        renderItem={line => <CommissionRow line={line} />}
        empty={{
          icon: RECORD_ICONS.commission,
          title: t('commissions.emptyTitle', { month: format.month(month) }),
          message: t('commissions.emptyMessage'),
        }}
      />
    </Screen>
  );
}

function MonthFigures({
  total = '0',
  installs = 0,
  renewals = 0,
}: Partial<CommissionMonth>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <FiguresCard
      figures={[
        {
          label: t('commissions.earned'),
          value: format.money(total),
          color: 'success',
        },
        { label: t('commissions.installs'), value: format.number(installs) },
        renewals > 0 && {
          label: t('commissions.renewals'),
          value: format.number(renewals),
        },
      ]}
    />
  );
}
