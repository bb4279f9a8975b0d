import type { DemoCompany } from './types';

const FIRST_NAMES = [
  'Grace',
  'Peter',
  'Faith',
  'David',
  'Mercy',
  'Hassan',
  'Lucy',
];
const LAST_NAMES = [
  'Wanjiru',
  'Kamau',
  'Ochieng',
  'Mutua',
  'Chebet',
  'Abdalla',
];

export const savanna: DemoCompany = {
  settings: {
    code: 'SAVANNA',
    name: 'Savanna Telematics',
    currency: 'KES',
    locale: 'en-KE',
    timeZone: 'Africa/Nairobi',
  },
  staff: [
    { role: 'admin', name: 'Amina Njoroge', email: 'admin@savanna.test' },
    {
      role: 'office',
      name: 'Esther Mwangi',
      email: 'office@savanna.test',
      renewalCommissionPct: '5',
    },
    {
      role: 'technician',
      name: 'Brian Otieno',
      email: 'technician@savanna.test',
      installCommission: '500',
    },
    {
      role: 'technician',
      name: 'Joy Akinyi',
      email: 'technician2@savanna.test',
      installCommission: '500',
    },
    {
      role: 'storekeeper',
      name: 'Samuel Kiprop',
      email: 'storekeeper@savanna.test',
    },
  ],
  business: {
    fleetOwners: [
      'Rift Valley Dairies',
      'Mara Safaris',
      'Coast Cargo',
      'Lakeside Hardware',
      'Highland Tea Hauliers',
      'Jamii School Buses',
      'Tana Water Services',
      'Baraka Couriers',
      'Karura Florists',
      'Athi River Cement',
      'Upendo Ambulances',
      'Naivasha Growers',
      'Simba Security',
      'Pwani Cold Chain',
      'Equator Car Hire',
      'Thika Road Bakers',
      'Amani Funeral Home',
      'Kilimani Movers',
    ],
    privateOwners: LAST_NAMES.flatMap(last =>
      FIRST_NAMES.map(first => `${first} ${last}`),
    ),
    addresses: [
      'Enterprise Road, Industrial Area',
      'Ngong Road, Kilimani',
      'Mombasa Road, Syokimau',
      'Waiyaki Way, Westlands',
      'Kiambu Road, Ridgeways',
      'Langata Road, Karen',
    ],
    phonePrefix: '+254 700',
    platePattern: 'KD? ###?',
    vehicleKinds: [
      ['Toyota', 'Hilux'],
      ['Isuzu', 'NQR'],
      ['Toyota', 'Land Cruiser'],
      ['Nissan', 'NV350'],
      ['Mitsubishi', 'Canter'],
      ['Toyota', 'Probox'],
      ['Subaru', 'Forester'],
    ],
    deviceModels: ['Teltonika FMB920', 'Concox GT06N', 'Queclink GV57'],
    operators: ['Safaricom', 'Airtel'],
    iccidPrefix: '89254021',
    renewalFee: '6000.00',
    jobNotes: [
      'Fit behind the glove box',
      'Ask for the transport manager at the gate',
      'Wire the ignition cut-off too',
      'Call 30 minutes before',
      '',
      '',
    ],
    cancelReason: 'The vehicle is away upcountry',
    billing: {
      taxPct: '16',
      sale: [
        {
          description: 'GPS tracker with a year of service',
          unitPrice: '12500.00',
        },
        { description: 'Fitting to {plate}', unitPrice: '2500.00' },
      ],
      extras: [
        { description: 'Ignition cut-off relay', unitPrice: '1800.00' },
        { description: 'Fuel level sensor', unitPrice: '9500.00' },
        { description: 'Panic button', unitPrice: '1200.00' },
      ],
      renewal: {
        description: 'A year of tracking for {plate}',
        unitPrice: '5172.41',
      },
      referencePatterns: {
        cash: '',
        bank: 'FT########',
        card: '######',
        mobile: 'T?##?#?#??',
      },
      voidReason: 'Raised twice by mistake',
      reverseReason: 'Recorded against the wrong customer',
      followUpNotes: {
        promised: [
          'Will pay by M-Pesa this week',
          'Waiting for accounts to approve it',
          'Asked for a reminder nearer the day',
        ],
        refused: ['Is selling the vehicle', 'Says that the fee is too high'],
        unreachable: ['The phone was off', 'No answer, so sent a text'],
      },
    },
  },
};
