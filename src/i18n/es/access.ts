import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/access';

export const access: Translation<typeof en.access> = {
  tagline: 'Para empresas que venden e instalan rastreadores GPS',
  companyCode: 'Código de empresa',
  companyCodeHint: 'Te lo da tu administrador',
  continue: 'Continuar',
  signIn: 'Iniciar sesión',
  signInTo: 'Inicia sesión en {{company}}',
  email: 'Correo',
  password: 'Contraseña',
  forgotHint: '¿La olvidaste? Tu administrador puede darte otra.',
  workIsKept: 'Se conservó lo que estabas escribiendo.',
  switchCompany: 'Cambiar de empresa',
  welcome: 'Hola, {{name}}',
  choosePassword: 'Elige tu contraseña',
  choosePasswordMessage:
    'Reemplaza a la contraseña temporal y solo tú la sabrás.',
  currentPassword: 'Contraseña actual',
  newPassword: 'Nueva contraseña',
  newPasswordHint: 'Al menos {{limit, number}} caracteres',
  repeatPassword: 'Repite la nueva contraseña',
  savePassword: 'Guardar contraseña',
  passwordSaved: 'Contraseña guardada',
};
