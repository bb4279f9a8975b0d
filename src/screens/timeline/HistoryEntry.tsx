import type {
  TimelineItem,
  TimelineSubject,
} from '@installbay/domain/timeline/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimelineEntry } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useLinks, type Link, type Links } from '@/hooks/useLinks';
import { unbroken } from '@/utils/unbroken';
import { describeItem } from './describeItem';

interface Props {
  item: TimelineItem;
  subject: TimelineSubject;
}

export function HistoryEntry({ item, subject }: Props): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  const { today, dayOf, nameDay, nameMoment } = useDates();
  const plate = item.plate && unbroken(item.plate);
  const { details = [item.staffName], ...description } = describeItem(
    { ...item, plate },
    t,
  );
  const day = dayOf(item.at);
  const when = day < today ? nameDay(day) : nameMoment(item.at);
  return (
    <TimelineEntry
      note={item.note}
      {...description}
      details={[when, ...details]}
      onPress={linkTo(item, subject, links)}
    />
  );
}

function linkTo(
  { id, event, vehicleId }: TimelineItem,
  subject: TimelineSubject,
  links: Links,
): Link {
  switch (event.kind) {
    case 'job':
      return links.job({ id, technicianId: event.technicianId });
    case 'invoice':
      return links.invoice(id);
    case 'payment':
      return links.payment(id);
    case 'followUp':
    case 'expiryChange':
      return vehicleId ? links.renewal(vehicleId) : undefined;
    case 'move':
    case 'markedRemoved':
      return vehicleId && subject.kind === 'customer'
        ? links.vehicle(vehicleId)
        : undefined;
  }
}
