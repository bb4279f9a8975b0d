import { focusOf } from '@installbay/domain/home/focus';
import type { Home } from '@installbay/domain/home/types';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';
import { useSession } from '@/hooks/useSession';
import { NextJobCard } from '@/screens/jobs/workDay/NextJobCard';
import { WorkDaySections } from '@/screens/jobs/workDay/WorkDay';
import { RunningLow, StorekeeperSections } from '@/screens/stock/StockHome';
import { FirstSteps } from './FirstSteps';
import { QuickActions } from './QuickActions';
import { ReceivablesCard } from './ReceivablesCard';
import { RenewalTiles, WorkTiles } from './Tiles';

interface Props {
  home: Home;
}

/** Everything on Home under the card that overlaps the header. */
export function HomeSections({ home }: Props): ReactElement {
  const focus = focusOf(home);
  return (
    <>
      {home.firstSteps && <FirstSteps steps={home.firstSteps} />}
      {focus === 'field' && <FieldSections home={home} />}
      {focus === 'office' && <OfficeSections home={home} />}
      {focus === 'stock' && home.stock && (
        <StorekeeperSections stock={home.stock} />
      )}
      {focus === 'none' && <SectionsWithoutFigures />}
    </>
  );
}

function FieldSections({ home }: Props): ReactElement {
  const { can } = useSession();
  const { work, receivables, renewals, stock } = home;
  return (
    <>
      {work && <WorkDaySections work={work} />}
      {receivables && <ReceivablesCard receivables={receivables} />}
      {renewals && <RenewalTiles renewals={renewals} />}
      {stock && can('stock.write') && <RunningLow stock={stock} />}
    </>
  );
}

function OfficeSections({ home }: Props): ReactElement {
  const { work, renewals, jobsToday, stock } = home;
  return (
    <>
      {work?.nextJob && <NextJobCard job={work.nextJob} />}
      {renewals && <RenewalTiles renewals={renewals} />}
      {(jobsToday || stock) && (
        <WorkTiles jobsToday={jobsToday} stock={stock} />
      )}
      <QuickActions />
      {stock && <RunningLow stock={stock} />}
    </>
  );
}

function SectionsWithoutFigures(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <QuickActions />
      <EmptyState
        icon={Compass}
        title={t('home.nothingToShow')}
        message={t('home.nothingToShowMessage')}
      />
    </>
  );
}
