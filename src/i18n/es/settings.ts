import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings> = {
  more: 'Más',
  groups: {
    work: 'Operación',
    money: 'Finanzas',
    company: 'Empresa',
    account: 'Cuenta',
  },
  title: 'Ajustes',
  menuHint: 'Empresa, bloqueo y contraseña',
  companyCode: 'Código de empresa {{code}}',
  currency: 'Moneda',
  language: 'Idioma',
  nameOfThisLanguage: 'Español',
  timeZone: 'Zona horaria',
  fixedAtSetUp: 'Se definieron al crear la empresa.',
  thisPhone: 'Este teléfono',
  changePassword: 'Cambiar contraseña',
  otherPhonesSignOut: 'Esto cierra tu sesión en los demás teléfonos.',
  passwordInDoubt:
    'Puede que la nueva contraseña ya esté guardada. Reintenta con las mismas contraseñas para asegurarte.',
  switchCompanyHint: 'Cierra tu sesión y borra los datos guardados',
  switchCompanyTitle: '¿Cambiar de empresa?',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage:
    'Los datos guardados y los borradores se borran de este teléfono. Para volver a entrar necesitas conexión.',
  version: 'Installbay {{version}}',
};
