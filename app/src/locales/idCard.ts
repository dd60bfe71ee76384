import { wording } from './wording';

export const idCard = wording(
  {
    staffNumber: 'Staff number',
    validUntil: 'Valid until',
    expired: 'Expired – renew at HR',
    code: 'QR code of this ID card',
    newCodeIn: 'New code in {{seconds}} s',
  },
  {
    staffNumber: 'N.º de ficha',
    validUntil: 'Válida hasta',
    expired: 'Vencida – renuévala en RR.\u00a0HH.',
    code: 'Código QR de esta credencial',
    newCodeIn: 'Nuevo código en {{seconds}} s',
  },
);
