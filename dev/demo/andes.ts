import type { DemoCompany } from './types';

export const andes: DemoCompany = {
  settings: {
    code: 'ANDES',
    name: 'Rastreo Andino',
    currency: 'COP',
    locale: 'es-CO',
    timeZone: 'America/Bogota',
  },
  staff: [
    { role: 'admin', name: 'Camila Restrepo', email: 'admin@andes.test' },
    {
      role: 'office',
      name: 'Lucía Cárdenas',
      email: 'office@andes.test',
      renewalCommissionPct: '4.5',
    },
    {
      role: 'technician',
      name: 'Andrés Muñoz',
      email: 'technician@andes.test',
      installCommission: '35000',
    },
    {
      role: 'storekeeper',
      name: 'Julián Ospina',
      email: 'storekeeper@andes.test',
    },
  ],
  business: {
    fleetOwners: [
      'Lácteos La Sabana',
      'Transportes El Cóndor',
      'Flores de Chía',
      'Ferretería San José',
      'Café Montaña Azul',
      'Rutas Escolares Bacatá',
      'Mudanzas Nariño',
    ],
    privateOwners: [
      'María José Peña',
      'Santiago Gómez',
      'Valentina Ríos',
      'Óscar Quintero',
      'Ángela Castaño',
      'Sebastián Londoño',
    ],
    addresses: [
      'Calle 13 # 68-40, Puente Aranda',
      'Carrera 7 # 119-14, Usaquén',
      'Avenida Suba # 104-22, Suba',
      'Calle 22 # 96-51, Fontibón',
    ],
    phonePrefix: '+57 300 5',
    platePattern: '??? ###',
    vehicleKinds: [
      ['Chevrolet', 'NPR'],
      ['Renault', 'Duster'],
      ['Toyota', 'Hilux'],
      ['Hino', 'Dutro'],
      ['Kia', 'Picanto'],
    ],
    deviceModels: ['Teltonika FMB920', 'Suntech ST4305'],
    operators: ['Claro', 'Tigo'],
    iccidPrefix: '8957101',
    renewalFee: '357000.00',
    jobNotes: [
      'Instalar detrás de la guantera',
      'Preguntar por el jefe de flota en la portería',
      'Llamar 30 minutos antes',
      '',
      '',
    ],
    cancelReason: 'El vehículo está de viaje',
    billing: {
      taxPct: '19',
      sale: [
        {
          description: 'Rastreador GPS con un año de servicio',
          unitPrice: '520000.00',
        },
        { description: 'Instalación en {plate}', unitPrice: '90000.00' },
      ],
      extras: [
        { description: 'Relé de apagado remoto', unitPrice: '65000.00' },
        { description: 'Botón de pánico', unitPrice: '45000.00' },
      ],
      renewal: {
        description: 'Un año de rastreo para {plate}',
        unitPrice: '300000.00',
      },
      referencePatterns: {
        cash: '',
        bank: 'TR########',
        card: '######',
        mobile: 'M########',
      },
      voidReason: 'Se emitió dos veces por error',
      reverseReason: 'Se registró al cliente equivocado',
      followUpNotes: {
        promised: [
          'Paga por Nequi esta semana',
          'Espera la aprobación de contabilidad',
        ],
        refused: ['Va a vender el vehículo', 'La tarifa le parece muy alta'],
        unreachable: [
          'Tenía el celular apagado',
          'No contestó; se le envió un mensaje',
        ],
      },
    },
  },
};
