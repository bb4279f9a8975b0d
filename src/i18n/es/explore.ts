import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/explore';

export const explore: Translation<typeof en.explore> = {
  title: 'Conoce el producto',
  headline: 'Cada rastreador, desde tu almacén hasta su próxima renovación',
  pitch:
    'Trabajos, stock, clientes, renovaciones, facturación y personal, en una app hecha para distribuidores de rastreadores GPS.',
  viewDemo: 'Ver demo',
  viewDemoHint: 'Mira Installbay en acción',
  messageSales: 'Escribir a ventas',
  messageSalesHint: 'Pregúntanos lo que quieras',
  installs: {
    section: 'En campo',
    title: 'Escanea, instala y listo',
    text: 'Los técnicos escanean el equipo y la SIM en vez de escribir números largos. Al completar el trabajo se actualizan a la vez tu stock, el vehículo y su comisión.',
  },
  stock: {
    section: 'En el almacén',
    title: 'Ubica cada unidad',
    text: 'Recibe una caja entera escaneando. Cada equipo y cada SIM conserva su historial, y ves qué modelos se están agotando.',
    onShelf: '{{units, number}} en stock',
  },
  renewals: {
    section: 'En la oficina',
    title: 'Anticípate a cada renovación',
    text: 'Revisa lo que está por vencer y lo vencido, anota cada llamada y cobra. Las facturas y los saldos se mantienen al día.',
    late: '3 días de atraso',
    due: 'Vence en 12 días',
    renewed: 'Renovado',
  },
  yours: 'Hecha para tu empresa',
  benefits: {
    server: {
      title: 'Un servidor propio',
      text: 'Tus datos están separados de los de cualquier otra empresa',
    },
    roles: {
      title: 'Roles que tú defines',
      text: 'Cada persona ve solo lo que su rol permite',
    },
    reports: {
      title: 'Reportes y comprobantes',
      text: 'Comparte un PDF o CSV e imprime desde el teléfono',
    },
    signal: {
      title: 'Lista para una señal débil',
      text: 'Las listas guardadas siguen a la vista, y si algo no se guarda, reintentas con un toque',
    },
    regional: {
      title: 'Adaptada a tu país',
      text: 'Tu moneda y tu zona horaria',
    },
  },
  trackingApp: '¿Quieres rastrear tu vehículo?',
  trackingAppHint: 'Para eso necesitas la app de rastreo',
  quote: {
    title: 'Pedir cotización',
    about: 'Sobre tu negocio',
    company: 'Empresa',
    contact: 'Contacto',
    contactHint: 'Tu nombre, con un correo o un teléfono',
    fleetSize: 'Tamaño de la flota',
    fleetSizeHint: 'Más o menos cuántos vehículos llevan tus rastreadores',
    country: 'País',
    send: 'Enviar solicitud',
    sent: 'Solicitud enviada',
    sentMessage: 'Gracias. Nuestra área de ventas se comunicará contigo.',
  },
};
