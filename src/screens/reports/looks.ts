import type {
  ReportCategory,
  ReportName,
} from '@installbay/domain/reports/types';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import { RECORD_ICONS, type IconSource } from '@/components';
import type { Tone } from '@/theme';

interface Look {
  icon: IconSource;
  tone: Tone;
}

export const REPORT_LOOKS: Record<ReportName, Look> = {
  renewals: { icon: RECORD_ICONS.renewal, tone: 'accent' },
  receivables: { icon: RECORD_ICONS.invoice, tone: 'success' },
  stock: { icon: Package, tone: 'neutral' },
  jobs: { icon: Wrench, tone: 'accent' },
  commissions: { icon: RECORD_ICONS.commission, tone: 'success' },
};

export const CATEGORY_LOOKS: Record<ReportCategory, Look> = {
  renewed: { icon: CalendarCheck, tone: 'success' },
  partPaid: { icon: RECORD_ICONS.payment, tone: 'neutral' },
  expiring: { icon: RECORD_ICONS.renewal, tone: 'accent' },
  expired: { icon: TriangleAlert, tone: 'danger' },
  notYetDue: { icon: RECORD_ICONS.invoice, tone: 'neutral' },
  pastDue: { icon: TriangleAlert, tone: 'danger' },
  received: { icon: PackagePlus, tone: 'accent' },
  fitted: { icon: RECORD_ICONS.install, tone: 'success' },
  removed: { icon: RECORD_ICONS.removal, tone: 'neutral' },
  changed: { icon: ArrowLeftRight, tone: 'neutral' },
  moveUndone: { icon: Undo, tone: 'neutral' },
  installs: { icon: RECORD_ICONS.install, tone: 'success' },
  removals: { icon: RECORD_ICONS.removal, tone: 'success' },
  scheduled: { icon: Clock, tone: 'neutral' },
  cancelled: { icon: Ban, tone: 'neutral' },
  alreadyFitted: { icon: RECORD_ICONS.vehicle, tone: 'neutral' },
  jobUndone: { icon: Undo, tone: 'neutral' },
  fromInstalls: { icon: RECORD_ICONS.install, tone: 'accent' },
  fromRenewals: { icon: CalendarCheck, tone: 'success' },
  takenBack: { icon: Undo, tone: 'neutral' },
};
