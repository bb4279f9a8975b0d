import type { Instant } from '@installbay/domain/days';
import {
  aliasOf,
  groupIdentifier,
  identifierOf,
  productOf,
} from '@installbay/domain/stock/labels';
import type { Movement, UnitDetail } from '@installbay/domain/stock/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DetailList,
  FiguresCard,
  Header,
  Hero,
  Identity,
  PendingScreen,
  RECORD_ICONS,
  Screen,
  SectionTitle,
  TimelineEntry,
  UnitStatusPill,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import { useLinks } from '@/hooks/useLinks';
import { useList } from '@/hooks/useList';
import { useRead } from '@/hooks/useRead';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/wording';
import type { ScreenProps } from '@/navigation/types';
import { stockService } from '@/services/stock.service';
import { useMovementLook } from '../useMovementLook';
import { DeleteUnitSheet } from './DeleteUnitSheet';
import { StatusSheet } from './StatusSheet';
import { UnitFooter, UnitHeaderActions, type UnitStep } from './UnitActions';
import { UnitPlaces } from './UnitPlaces';

export function UnitScreen({ route }: ScreenProps<'Unit'>): ReactElement {
  const { t } = useTranslation();
  const canWrite = useSession().can('stock.write');
  const read = useRead(stockService.getUnit, route.params);
  const movements = useList(stockService.listMovements, route.params);
  const [step, setStep] = useState<UnitStep | null>(null);
  const title = t(`unitKind.${route.params.kind}`);
  const unit = read.data;
  if (!unit) {
    return <PendingScreen title={title} read={read} />;
  }

  return (
    <Screen>
      <Header
        title={title}
        glows
        actions={canWrite && <UnitHeaderActions unit={unit} onStep={setStep} />}
      />
      <DetailList
        record={read}
        list={movements}
        layout="timeline"
        renderHeader={savedAt => (
          <>
            <UnitHero unit={unit} savedAt={savedAt} />
            <UnitPlaces unit={unit} />
            <SectionTitle title={t('stock.unit.movements')} />
          </>
        )}
        renderItem={movement => <MovementEntry movement={movement} />}
        empty={{
          icon: RECORD_ICONS[unit.kind],
          title: t('stock.unit.noMovements'),
          message: t('stock.unit.noMovementsMessage'),
        }}
      />
      {canWrite && <UnitFooter unit={unit} onStep={setStep} />}
      {step === 'delete' && (
        <DeleteUnitSheet unit={unit} onClose={() => setStep(null)} />
      )}
      {step && step !== 'delete' && (
        <StatusSheet unit={unit} status={step} onClose={() => setStep(null)} />
      )}
    </Screen>
  );
}

function UnitHero({
  unit,
  savedAt,
}: {
  unit: UnitDetail;
  savedAt: Instant | null;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const alias = aliasOf(unit);
  const figures = [
    {
      label: t('stock.unit.installs'),
      value: format.number(unit.installCount),
    },
    { label: t('stock.received'), value: format.day(unit.receivedAt) },
  ];
  return (
    <Hero savedAt={savedAt} card={<FiguresCard figures={figures} />}>
      <Identity
        mark={RECORD_ICONS[unit.kind]}
        title={productOf(unit)}
        lines={[
          groupIdentifier(identifierOf(unit)),
          alias && t('stock.aliasLine', { context: unit.kind, alias }),
        ]}
        badges={<UnitStatusPill status={unit.status} />}
      />
    </Hero>
  );
}

function MovementEntry({ movement }: { movement: Movement }): ReactElement {
  const links = useLinks();
  const { nameMoment } = useDates();
  const lookOf = useMovementLook();
  const { job } = movement;
  return (
    <TimelineEntry
      {...lookOf(movement)}
      details={[
        nameMoment(movement.createdAt),
        job?.number,
        movement.staffName,
      ]}
      note={movement.note}
      onPress={job ? links.job(job) : undefined}
    />
  );
}
