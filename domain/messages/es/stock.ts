import type { Translation } from '../translation';
import type * as en from '../en/stock';

export const stockRefusals: Translation<typeof en.stockRefusals> = {
  notAnImei: 'Un IMEI tiene 15 dígitos',
  notAnIccid: 'Un ICCID tiene 19 o 20 dígitos',
  roundedNumber:
    'Una hoja de cálculo redondeó este número. Dale formato de texto a su columna y cópialo de nuevo.',
  unitFitted_device: 'Este equipo está instalado en {{plate}}',
  unitFitted_sim: 'Esta SIM está instalada en {{plate}}',
  unitFittedBy_device: '{{person}} ya instaló este equipo en {{plate}}',
  unitFittedBy_sim: '{{person}} ya instaló esta SIM en {{plate}}',
  unitInStock_device: 'Este equipo ya está en stock',
  unitInStock_sim: 'Esta SIM ya está en stock',
  unitFaulty_device: 'Este equipo está marcado con falla',
  unitFaulty_sim: 'Esta SIM está marcada con falla',
  unitReturned_device: 'Este equipo se devolvió al proveedor',
  unitReturned_sim: 'Esta SIM se devolvió al operador',
  unitLost_device: 'Este equipo está marcado como perdido',
  unitLost_sim: 'Esta SIM está marcada como perdida',
  unitSuspended: 'Esta SIM está suspendida',
  unitHeld_device: 'Este equipo está reservado para {{job}}',
  unitHeld_sim: 'Esta SIM está reservada para {{job}}',
  unitNeedsRemoval_device:
    'Este equipo está instalado en {{plate}}. Solo puede salir con un retiro.',
  unitNeedsRemoval_sim:
    'Esta SIM está instalada en {{plate}}. Solo puede salir con un retiro.',
  unitNeedsInstall_device:
    'Este equipo solo se instala con un trabajo de instalación',
  unitNeedsInstall_sim:
    'Esta SIM solo se instala con un trabajo de instalación',
  deviceNotSuspendable: 'Solo se puede suspender una SIM',
  unitHasHistory_device:
    'Este equipo tiene historial, así que no se puede eliminar. Márcalo como devuelto.',
  unitHasHistory_sim:
    'Esta SIM tiene historial, así que no se puede eliminar. Márcala como devuelta.',
  correctionNeedsNote_device:
    'Este equipo tiene historial. Indica por qué cambia su IMEI.',
  correctionNeedsNote_sim:
    'Esta SIM tiene historial. Indica por qué cambia su ICCID.',
  identifierTaken_device: 'Otro equipo ya tiene este IMEI',
  identifierTaken_sim: 'Otra SIM ya tiene este ICCID',
  batchTooLarge:
    'Un lote admite hasta {{limit, number}} unidades. Recibe la lista por partes.',
  notAMinimum: 'Ingresa un número entero, o 0 para no tener alerta',
  productExists_device: 'Ya existe un modelo llamado {{name}}',
  productExists_sim: 'Ya existe un operador llamado {{name}}',
};

export const stockWords: Translation<typeof en.stockWords> = {
  unitKind: {
    device: 'Equipo',
    sim: 'SIM',
  },
  unitStatus: {
    in_stock: 'En stock',
    installed: 'Instalado',
    faulty: 'Con falla',
    returned: 'Devuelto',
    lost: 'Perdido',
    suspended: 'Suspendida',
  },
};
