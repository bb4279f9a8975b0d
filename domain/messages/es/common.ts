import type { Translation } from '../translation';
import type * as en from '../en/common';

export const commonRefusals: Translation<typeof en.commonRefusals> = {
  required: 'Este dato es obligatorio',
  invalid: 'Este valor no es válido',
  tooLong: 'Usa {{limit, number}} caracteres como máximo',
  tooShort: 'Usa al menos {{limit, number}} caracteres',
  tooLarge: 'El máximo permitido es {{limit, number}}',
  tooSmall: 'El mínimo permitido es {{limit, number}}',
  unreadableCharacter:
    'Hay un carácter que no se puede guardar. Escribe el texto de nuevo.',
  notAnEmail: 'Ingresa un correo, como nombre@empresa.com',
  notAPhone: 'Ingresa un número de teléfono',
  severalPhones: 'Ingresa un solo número de teléfono',
  notADay: 'Esa fecha no existe',
  notATime: 'Indica fecha y hora con su zona, como 2027-01-31T10:30:00Z',
  notAnAmount: 'Ingresa un número con dos decimales como máximo',
  notAPercentage: 'Ingresa un porcentaje de 0 a 100',
  amountInDoubt:
    '{{typed}} puede indicar miles o decimales. Quita el separador o usa dos decimales.',
  amountTooLarge: 'El monto debe ser menor que 1 000 000 000 000',
  amountNotAboveZero: 'Ingresa un monto mayor que cero',
  notAnAddress: 'Indica una dirección que empiece con https://',
  notACurrency: 'Indica un código de moneda de tres letras, como COP',
  notALocale: 'Indica una etiqueta de idioma, como es-CO',
  notATimeZone: 'Indica una zona horaria, como America/Bogota',
  companyCodeLength: 'Un código de empresa tiene de 4 a 20 caracteres',
  companyCodeCharacters: 'Usa solo letras, dígitos, guiones y guiones bajos',
  unknownCompany: 'Empresa desconocida',
  brokenCursor:
    'Esta posición de la lista no es válida. Vuelve a la primera página.',
  unreadableRequest: 'No se pudo leer la solicitud. Envía JSON.',
  requestTooLarge: 'Una solicitud puede pesar 1 MB como máximo',
  tooManyPasswords_one:
    'Demasiadas contraseñas incorrectas. Reintenta en un minuto.',
  tooManyPasswords_many:
    'Demasiadas contraseñas incorrectas. Reintenta en {{count, number}} de minutos.',
  tooManyPasswords_other:
    'Demasiadas contraseñas incorrectas. Reintenta en {{count, number}} minutos.',
  tooManyLookUps:
    'Se probaron demasiados códigos de empresa desde esta red. Reintenta en un minuto.',
  tooManyQuotes_one:
    'Llegaron demasiadas solicitudes de cotización desde esta red. Reintenta en un minuto.',
  tooManyQuotes_many:
    'Llegaron demasiadas solicitudes de cotización desde esta red. Reintenta en {{count, number}} de minutos.',
  tooManyQuotes_other:
    'Llegaron demasiadas solicitudes de cotización desde esta red. Reintenta en {{count, number}} minutos.',
  notSignedIn: 'Inicia sesión de nuevo para continuar',
  notAllowed: 'No permitido',
  notFound: 'Este registro no existe o ya no tienes acceso a él',
  alreadySaved: 'Esto ya se guardó. Revísalo antes de guardar de nuevo.',
  changedMeanwhile: 'Otra persona acaba de cambiar esto. Revísalo y reintenta.',
  serverFault: 'El servidor tuvo un problema. Reintenta en un momento.',
};
