import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building-complex';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Car from 'lucide-react-native/icons/car';
import CardSim from 'lucide-react-native/icons/card-sim';
import Cpu from 'lucide-react-native/icons/cpu';
import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Unplug from 'lucide-react-native/icons/unplug';

/** Each kind of record has one icon, wherever it is shown. */
export const RECORD_ICONS = {
  customer: Building,
  vehicle: Car,
  device: Cpu,
  sim: CardSim,
  install: PlugZap,
  removal: Unplug,
  renewal: CalendarClock,
  invoice: FileText,
  payment: Banknote,
  commission: HandCoins,
};
