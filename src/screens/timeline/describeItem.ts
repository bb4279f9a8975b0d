import type {
  InvoiceEvent,
  JobEvent,
  PaymentEvent,
  TimelineItem,
} from '@installbay/domain/timeline/types';
import type { TFunction } from 'i18next';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Undo from 'lucide-react-native/icons/undo-2';
import { RECORD_ICONS, type IconSource } from '@/components';
import type { Tone } from '@/theme';

interface Look {
  icon: IconSource;
  tone?: Tone;
}

interface Description extends Look {
  title: string;
  /** What follows the date. Unless given, it is who did it. */
  details?: (string | null)[];
  /** In place of the item's own note. */
  note?: string | null;
}

export function describeItem(item: TimelineItem, t: TFunction): Description {
  const { event, plate } = item;
  switch (event.kind) {
    case 'job':
      return describeJob(event, item, t);
    case 'invoice':
      return describeInvoice(event, item, t);
    case 'payment':
      return describePayment(event, item, t);
    case 'followUp':
      return {
        icon: MessageSquare,
        tone: 'accent',
        title: t(`customers.timeline.followUp.${event.outcome}`, { plate }),
      };
    case 'expiryChange':
      return {
        icon: RECORD_ICONS.renewal,
        tone: 'accent',
        title: t('customers.timeline.expiryChanged', {
          plate,
          expiry: event.expiryAfter,
        }),
      };
    case 'move':
      return {
        icon: ArrowRightLeft,
        title: t('customers.timeline.moved', {
          plate,
          from: event.fromName,
          to: event.toName,
        }),
      };
    case 'markedRemoved':
      return {
        icon: RECORD_ICONS.removal,
        title: t('customers.timeline.markedRemoved', { plate }),
      };
  }
}

function lookOfJob({ type, status }: JobEvent): Look {
  switch (status) {
    case 'scheduled':
      return { icon: RECORD_ICONS[type], tone: 'accent' };
    case 'completed':
      return {
        icon: RECORD_ICONS[type],
        tone: type === 'install' ? 'success' : 'neutral',
      };
    case 'cancelled':
      return { icon: Ban };
    case 'undone':
      return { icon: Undo };
  }
}

function describeJob(
  job: JobEvent,
  { plate, staffName }: TimelineItem,
  t: TFunction,
): Description {
  const title =
    job.alreadyFitted && job.status === 'completed'
      ? t('customers.timeline.alreadyFitted', { plate })
      : t(`customers.timeline.job.${job.status}`, { context: job.type, plate });
  return { ...lookOfJob(job), title, details: [staffName, job.number] };
}

function describeInvoice(
  { total, isVoid }: InvoiceEvent,
  { invoiceNumber }: TimelineItem,
  t: TFunction,
): Description {
  return {
    icon: isVoid ? Ban : RECORD_ICONS.invoice,
    title: isVoid
      ? t('customers.timeline.invoiceVoided', { total })
      : t('customers.timeline.invoiced', { total }),
    details: [invoiceNumber],
  };
}

function describePayment(
  { amount, method, expiryAfter: expiry, isReversed }: PaymentEvent,
  { invoiceNumber, plate }: TimelineItem,
  t: TFunction,
): Description {
  const details = [t(`paymentMethod.${method}`), invoiceNumber, plate];
  if (isReversed) {
    const title = t('customers.timeline.paymentReversed', { amount });
    return { icon: Undo, title, details };
  }
  return {
    icon: RECORD_ICONS.payment,
    tone: 'success',
    title: t('customers.timeline.paid', { amount }),
    details,
    note: expiry && t('customers.timeline.renewed', { expiry }),
  };
}
