import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/vehicles';

export const vehicles: Translation<typeof en.vehicles> = {
  vehicle: 'Vehículo',
  searchHint: 'Placa',
  emptyTitle: 'Aún no hay vehículos',
  emptyMessage: 'Agrega un vehículo para agendar su instalación.',
  add: 'Agregar vehículo',
  edit: 'Editar vehículo',
  wasSaved: '{{plate}} guardado',
  form: {
    newTitle: 'Nuevo vehículo',
    plate: 'Placa',
    make: 'Marca',
    model: 'Modelo',
    fee: 'Tarifa anual de renovación',
    expiry: 'Vencimiento actual (opcional)',
    expiryHint:
      'Solo para un vehículo que ya tiene rastreador. Si no, la instalación define la fecha.',
    expiryElsewhere:
      'Para cambiar el vencimiento, abre la renovación del vehículo.',
    save: 'Guardar vehículo',
  },
  page: {
    renewalHint: 'Pagos y seguimientos',
    tracker: 'Rastreador',
    trackerFitted: 'Tiene rastreador instalado',
    noTracker: 'Sin rastreador instalado',
    trackerUnrecorded: 'El rastreador no está registrado',
    trackerUnrecordedHint:
      'Para registrarlo, agenda una instalación y complétala con la opción Ya instalado.',
    history: 'Historial',
    book_install: 'Agendar instalación',
    book_removal: 'Agendar retiro',
    openJob: 'Abrir {{job}}',
    jobScheduled: '{{job}} está agendado para este vehículo',
    ownerDeleted: 'Cliente eliminado',
  },
  moving: {
    action: 'Traspasar a otro cliente',
    hint: 'Cuando se vendió el vehículo',
    title: 'Traspasar {{plate}} a otro cliente',
    message:
      'Conserva su rastreador y su fecha de renovación. Los trabajos y pagos anteriores quedan con {{customer}}.',
    confirm: 'Traspasar vehículo',
    done: '{{plate}} traspasado a {{customer}}',
  },
  removing: {
    action: 'Marcar como retirado',
    hint: 'Cuando su rastreador ya no se usa',
    title: '¿Marcar {{plate}} como retirado?',
    message:
      'Saldrá de las renovaciones. Solo una instalación vuelve a activarlo.',
    done: '{{plate}} marcado como retirado',
  },
  deleting: {
    action: 'Eliminar vehículo',
    title: '¿Eliminar {{plate}}?',
    message: 'No tiene historial, así que se eliminará para siempre.',
    done: '{{plate}} eliminado',
  },
};
