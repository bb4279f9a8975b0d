import { digitsOf } from '@installbay/domain/text';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from './useToast';

interface OutsideApps {
  openAddress(address: string): void;
  call(phone: string): void;
}

export function useOutsideApps(): OutsideApps {
  const { t } = useTranslation();
  const toast = useToast();

  function openAddress(address: string): void {
    Linking.openURL(address).catch(() =>
      toast(t('common.noAppForThis'), 'danger'),
    );
  }

  function call(phone: string): void {
    const prefix = phone.includes('+') ? '+' : '';
    openAddress(`tel:${prefix}${digitsOf(phone)}`);
  }

  return { openAddress, call };
}
