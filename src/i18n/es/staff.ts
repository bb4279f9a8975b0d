import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/staff';

export const staff: Translation<typeof en.staff> = {
  title: 'Personal',
  menuHint: 'Personas, contraseñas y comisiones',
  searchHint: 'Nombre, correo o rol',
  status: {
    active: 'Activo',
    inactive: 'Inactivo',
  },
  empty: {
    active: 'Aún no hay personal',
    inactive: 'No hay nadie inactivo',
  },
  emptyMessage:
    'Quien se va pasa a inactivo, para que su trabajo quede registrado.',
  you: 'Tú',
  noPasswordYet: 'Sin contraseña',
  add: 'Agregar persona',
  new: 'Nueva persona',
  member: 'Persona',
  edit: 'Editar persona',
  saved: 'Se guardó a {{name}}',
  person: 'Persona',
  name: 'Nombre',
  emailHint: 'Con él inicia sesión',
  role: 'Rol',
  access: 'Acceso',
  activeHint:
    'Solo las personas activas pueden iniciar sesión o recibir trabajos',
  ownAccessChanges: 'Esto cambia tu propio acceso',
  ownAccessDetail:
    'Si dejas de gestionar el personal, solo otro administrador podrá deshacerlo.',
  commission: 'Comisión',
  perInstall: 'Por instalación',
  ofRenewals: 'De renovaciones',
  ratesHint:
    'Un monto fijo por cada instalación que completa y un porcentaje de cada pago de renovación que registra. Un cambio rige desde ahora.',
  commissionEarned: 'Comisión ganada',
  commissionEarnedHint: 'Mes a mes',
  scheduledJobs: 'Trabajos agendados',
  jobsToReassign_one: 'Un trabajo agendado necesita otro técnico',
  jobsToReassign_many:
    '{{count, number}} de trabajos agendados necesitan otro técnico',
  jobsToReassign_other:
    '{{count, number}} trabajos agendados necesitan otro técnico',
  jobsStayBooked:
    'Un trabajo sigue a cargo de {{name}} hasta que alguien lo reasigne.',
  password: {
    reset: 'Restablecer contraseña',
    resetHint: 'Le da una nueva contraseña temporal',
    resetTitle: '¿Restablecer esta contraseña?',
    resetMessage:
      'Se cierra la sesión de {{name}} en todos los teléfonos y su contraseña deja de funcionar. Recibirás una contraseña temporal para entregarle.',
    title: 'Datos de acceso',
    oneTime: 'Contraseña temporal',
    shownOnce: 'Esta contraseña se muestra una sola vez',
    shownOnceDetail:
      'Entrégala ahora. Solo sirve para iniciar sesión y elegir una propia.',
    lost: 'Se guardó, pero la contraseña no llegó a este teléfono',
    lostDetail:
      'Se cortó la conexión y una contraseña nunca se envía dos veces. Genera otra para entregarla.',
    getAnother: 'Generar otra contraseña',
    share: 'Compartir',
    shareMessage:
      'Inicia sesión en {{company}} desde la app Installbay.\nCódigo de empresa: {{code}}\nCorreo: {{email}}\nContraseña temporal: {{password}}',
  },
  roles: {
    title: 'Roles',
    menuHint: 'Qué puede ver y hacer cada rol',
    empty: 'Aún no hay roles',
    add: 'Agregar rol',
    new: 'Nuevo rol',
    edit: 'Editar rol',
    save: 'Guardar rol',
    name: 'Nombre del rol',
    needsHint: 'Al marcar un permiso se marcan también los que necesita.',
    holders_one: '{{count, number}} persona',
    holders_many: '{{count, number}} de personas',
    holders_other: '{{count, number}} personas',
    permissionCount: '{{held}} de {{all}} permisos',
    saved: 'Rol guardado',
    delete: 'Eliminar rol',
    deleteTitle: '¿Eliminar este rol?',
    deleteMessage: 'Nadie tiene el rol {{role}}, así que nadie pierde acceso.',
    deleted: 'Rol eliminado',
    inUse: 'Este rol está en uso',
  },
  areas: {
    jobs: 'Trabajos',
    stock: 'Stock',
    customers: 'Clientes',
    renewals: 'Renovaciones',
    billing: 'Facturación',
    reports: 'Reportes',
    staff: 'Administración',
  },
  permissions: {
    jobs: {
      work: {
        label: 'Hacer trabajos',
        hint: 'Recibir trabajos, y agendar, editar, cancelar y completar los propios',
      },
      assign: {
        label: 'Gestionar los trabajos de todos',
        hint: 'Ver, agendar, reasignar, cancelar y completar cualquier trabajo',
      },
    },
    stock: {
      view: {
        label: 'Consultar stock',
        hint: 'Buscar cualquier equipo o SIM y su historial',
      },
      receive: {
        label: 'Recibir stock',
        hint: 'Escanear equipos y SIM nuevos',
      },
      write: {
        label: 'Gestionar stock',
        hint: 'Editar, eliminar, cambiar estados y definir mínimos',
      },
    },
    customers: {
      view: {
        label: 'Ver clientes',
        hint: 'Sus datos, vehículos e historial',
      },
      write: {
        label: 'Gestionar clientes',
        hint: 'Agregar, editar y eliminar clientes y vehículos',
      },
    },
    renewals: {
      work: {
        label: 'Gestionar renovaciones',
        hint: 'Atender la lista, anotar seguimientos y cambiar tarifas y vencimientos',
      },
    },
    billing: {
      view: {
        label: 'Ver facturación',
        hint: 'Facturas, pagos y saldos',
      },
      write: {
        label: 'Facturar a clientes',
        hint: 'Emitir facturas y registrar pagos',
      },
    },
    reports: {
      view: {
        label: 'Ver reportes',
        hint: 'Todos los reportes y las comisiones de todos',
      },
    },
    staff: {
      admin: {
        label: 'Gestionar personal y roles',
        hint: 'También anular facturas, revertir pagos y deshacer los trabajos que pueda ver',
      },
    },
  },
};
