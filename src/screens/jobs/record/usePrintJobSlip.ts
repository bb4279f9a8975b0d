import type { JobDetail, PartOutcome } from '@installbay/domain/jobs/types';
import {
  aliasOf,
  groupIdentifier,
  identifierOf,
  productOf,
} from '@installbay/domain/stock/labels';
import { makeAndModel } from '@installbay/domain/vehicles/labels';
import type { Format } from '@installbay/domain/format';
import type { Unit } from '@installbay/domain/stock/types';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { usePrint } from '@/hooks/usePrint';
import { useFormat } from '@/i18n/wording';
import { html, type Html } from '@/slips/html';
import { facts } from '@/slips/slipPage';

export function usePrintJobSlip(job: JobDetail): () => void {
  const { t } = useTranslation();
  const format = useFormat();
  const print = usePrint();
  return () =>
    print({
      title: t('jobs.slip.title'),
      reference: job.number,
      body: slipBody(job, t, format),
    });
}

/** It is handed to the customer, so it never shows the commission. */
function slipBody(job: JobDetail, t: TFunction, format: Format): Html {
  const renewal = job.type === 'install' ? job.renewalExpiry : null;
  return html`
    ${facts(t('jobs.slip.customerAndVehicle'), [
      [t('jobs.slip.customer'), job.customerName],
      [t('jobs.slip.phone'), job.customerPhone],
      [t('jobs.slip.plate'), job.plate],
      [t('jobs.slip.vehicle'), makeAndModel(job)],
      [t('jobs.slip.renewalDate'), renewal && format.day(renewal)],
    ])}
    ${job.device && unitFacts(job.device, job.deviceOutcome, t)}
    ${job.sim && unitFacts(job.sim, job.simOutcome, t)}
    ${facts(t('jobs.visitSection'), [
      [t('jobs.slip.work'), t(`jobType.${job.type}`)],
      [
        t('jobs.record.completed'),
        job.completedAt && format.dayAndTime(job.completedAt),
      ],
      [t('jobs.technician'), job.technicianName],
    ])}
    <div class="signatures">
      <div>${t('jobs.slip.technicianSignature')}</div>
      <div>${t('jobs.slip.customerSignature')}</div>
    </div>
  `;
}

function unitFacts(
  unit: Unit,
  outcome: PartOutcome | null,
  t: TFunction,
): Html {
  const context = unit.kind;
  return facts(t(`unitKind.${unit.kind}`), [
    [t('stock.product', { context }), productOf(unit)],
    [t('stock.identifier', { context }), groupIdentifier(identifierOf(unit))],
    [t('stock.alias', { context }), aliasOf(unit)],
    [t('jobs.slip.condition'), outcome && t(`partOutcome.${outcome}`)],
  ]);
}
