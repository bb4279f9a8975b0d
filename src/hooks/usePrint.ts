import { useTranslation } from 'react-i18next';
import { useWording } from '@/i18n/wording';
import { usePlatform } from '@/platform/environment';
import { slipPage, type Slip } from '@/slips/slipPage';
import { useSession } from './useSession';
import { useToast } from './useToast';

export function usePrint(): (slip: Slip) => void {
  const { t } = useTranslation();
  const { printer } = usePlatform();
  const { company } = useSession();
  const { language } = useWording();
  const toast = useToast();
  return slip =>
    printer
      .print({
        title: `${slip.title} ${slip.reference}`,
        html: slipPage(slip, company, language),
      })
      .catch(() => toast(t('common.printFailed'), 'danger'));
}
