import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/lock';

export const lock: Translation<typeof en.lock> = {
  title: 'Installbay está bloqueada',
  hint: 'Usa tu huella, tu rostro o el PIN del teléfono.',
  unlock: 'Desbloquear',
  prompt: 'Desbloquear Installbay',
  notRecognised: 'No se pudo reconocer',
  triesLeft_one: 'Queda {{count}} intento antes de pedirte la contraseña.',
  triesLeft_many:
    'Quedan {{count}} de intentos antes de pedirte la contraseña.',
  triesLeft_other: 'Quedan {{count}} intentos antes de pedirte la contraseña.',
  usePassword: 'Entrar con contraseña',
  passwordNeedsSignal: 'Para entrar con tu contraseña necesitas conexión.',
  tooManyTries:
    'Demasiados intentos fallidos. Inicia sesión con tu contraseña.',
  setting: 'Bloqueo con huella',
  settingHint: 'Bloquea la app al abrirla y tras un minuto fuera de ella',
  notEnrolled:
    'Este teléfono no tiene huella ni rostro registrados. Agrega uno en sus ajustes para usar el bloqueo.',
  confirmPrompt: 'Confirma que eres tú',
  turnedOn: 'Bloqueo activado',
  turnedOff: 'Bloqueo desactivado',
  offerTitle: '¿Bloquear Installbay con tu huella?',
  offerMessage:
    'Protege los datos de tu empresa cuando dejas el teléfono. Puedes cambiarlo en Ajustes.',
  turnOn: 'Activar el bloqueo',
  notNow: 'Ahora no',
};
