import type { Translation } from '../translation';
import type * as en from '../en/jobs';

export const jobRefusals: Translation<typeof en.jobRefusals> = {
  vehicleOfAnotherCustomer: '{{plate}} es de otro cliente',
  vehicleAlreadyBooked: '{{plate}} ya tiene agendado el trabajo {{job}}',
  vehicleHasTracker: '{{plate}} ya tiene rastreador. Agenda primero su retiro.',
  vehicleHasNoTracker: '{{plate}} no tiene rastreador que retirar',
  technicianInactive:
    'La cuenta de {{person}} ya no está activa. Asigna el trabajo a otra persona.',
  notATechnician: '{{person}} no puede recibir trabajos. Elige un técnico.',
  jobCompleted: '{{person}} ya completó {{job}}',
  jobCancelled: '{{person}} canceló {{job}}',
  jobNotCompleted:
    '{{job}} no se ha completado, así que no hay nada que deshacer',
  vehicleHasLaterJob:
    '{{plate}} tiene un trabajo posterior, {{job}}. Cancela o deshaz ese primero.',
  vehicleChangedSince: 'El estado de {{plate}} cambió después de este trabajo',
  unitNeeded_device:
    'Escanea o escribe el equipo para completar la instalación',
  unitNeeded_sim: 'Escanea o escribe la SIM para completar la instalación',
  unitGone_device:
    'Este equipo ya no está registrado. Bórralo y escanea de nuevo.',
  unitGone_sim: 'Esta SIM ya no está registrada. Bórrala y escanea de nuevo.',
  unitUnpicked: 'Elige una unidad en stock o borra este campo',
  unitUnchecked: 'Sin conexión – reintenta',
  expiryAlreadySet:
    '{{plate}} ya se renueva el {{expiry, day}}. Usa esa fecha o cambia primero su vencimiento.',
};

export const jobWords: Translation<typeof en.jobWords> = {
  jobType: {
    install: 'Instalación',
    removal: 'Retiro',
  },
  jobStatus: {
    scheduled: 'Agendado',
    completed: 'Completado',
    cancelled: 'Cancelado',
  },
  partOutcome: {
    good: 'Bien',
    faulty: 'Con falla',
    lost: 'Sin recuperar',
  },
};
