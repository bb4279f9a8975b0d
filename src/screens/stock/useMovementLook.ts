import { groupIdentifier } from '@installbay/domain/stock/labels';
import type { Movement, UnitStatus } from '@installbay/domain/stock/types';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { RECORD_ICONS, type IconSource } from '@/components';
import type { Tone } from '@/theme';

interface Mark {
  icon: IconSource;
  tone: Tone;
}

/** How a change to each status is marked. */
export const STATUS_MARKS: Record<UnitStatus, Mark> = {
  in_stock: { icon: PackageCheck, tone: 'neutral' },
  installed: { icon: CirclePlay, tone: 'success' },
  suspended: { icon: CirclePause, tone: 'accent' },
  faulty: { icon: TriangleAlert, tone: 'danger' },
  returned: { icon: Truck, tone: 'accent' },
  lost: { icon: SearchX, tone: 'accent' },
};

export function useMovementLook(): (
  movement: Movement,
) => Mark & { title: string } {
  const { t } = useTranslation();

  return ({ cause, toStatus, plate, previousIdentifier }) => {
    if (previousIdentifier) {
      const identifier = groupIdentifier(previousIdentifier);
      const title = t('stock.moved.corrected', { identifier });
      return { icon: Pencil, tone: 'neutral', title };
    }
    const mark = STATUS_MARKS[toStatus];
    const byJob = t(`stock.moved.byJob.${toStatus}`, { plate });
    switch (cause) {
      case 'receipt':
        return {
          icon: PackagePlus,
          tone: 'accent',
          title: t('stock.received'),
        };
      case 'install':
        return { ...mark, icon: RECORD_ICONS.install, title: byJob };
      case 'removal':
        return { ...mark, title: byJob };
      case 'undo':
        return {
          ...mark,
          icon: Undo,
          title: t('stock.moved.undone', { plate }),
        };
      case 'change':
        return { ...mark, title: t(`stock.moved.byHand.${toStatus}`) };
    }
  };
}
