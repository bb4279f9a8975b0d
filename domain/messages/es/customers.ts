import type { Translation } from '../translation';
import type * as en from '../en/customers';

export const customerRefusals: Translation<typeof en.customerRefusals> = {
  customerDeleted: 'El cliente {{customer}} fue eliminado. Restáuralo primero.',
  plateTaken: 'La placa {{plate}} ya está a nombre de {{customer}}',
  plateTakenByDeleted:
    'La placa {{plate}} está a nombre de {{customer}}, un cliente eliminado. Ábrelo en Eliminados para restaurarlo o traspasar el vehículo.',
  vehicleMoveBlocked:
    '{{plate}} tiene agendado el trabajo {{job}}. Complétalo o cancélalo antes de traspasar el vehículo.',
  vehicleHasHistory: '{{plate}} tiene historial, así que no se puede eliminar',
  trackerOnRecord:
    '{{plate}} tiene un rastreador registrado. Agenda su retiro.',
};

export const customerWords: Translation<typeof en.customerWords> = {
  vehicleStatus: {
    pending: 'Pendiente',
    active: 'Activo',
    removed: 'Retirado',
  },
};
