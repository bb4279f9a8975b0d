import type { Translation } from '../translation';
import type * as en from '../en/staff';

export const staffRefusals: Translation<typeof en.staffRefusals> = {
  wrongCredentials: 'Correo o contraseña incorrectos',
  choosePasswordFirst: 'Primero elige tu propia contraseña',
  wrongPassword: 'Esta no es tu contraseña actual',
  passwordUnchanged: 'Elige una contraseña distinta de la actual',
  passwordsDiffer: 'Las dos contraseñas no coinciden',
  passwordAlreadyChosen:
    'Ya elegiste una contraseña. Ingrésala para continuar.',
  ownPasswordReset: 'Cambia tu propia contraseña en Ajustes',
  emailTaken: '{{person}} ya inicia sesión con este correo',
  roleGone: 'Este rol fue eliminado. Elige otro.',
  roleNameTaken: 'Ya existe un rol llamado {{role}}',
  roleHeld_one: 'Una persona tiene el rol {{role}}. Primero dale otro rol.',
  roleHeld_many:
    '{{count, number}} de personas tienen el rol {{role}}. Primero dales otro rol.',
  roleHeld_other:
    '{{count, number}} personas tienen el rol {{role}}. Primero dales otro rol.',
  lastAdmin:
    'No quedaría nadie para gestionar el personal y los roles. Primero dale ese permiso a otra persona activa.',
  notAContact: 'Incluye un correo o un número de teléfono',
  notAFleetSize: 'Ingresa un número entero de vehículos, como 250',
};

export const staffWords: Translation<typeof en.staffWords> = {
  startingRole: {
    admin: 'Administrador',
    office: 'Oficina',
    technician: 'Técnico',
    storekeeper: 'Almacenista',
  },
};
