import { wording } from './wording';

export const events = wording(
  {
    subtitle: 'Coming up at the university',
    event: 'Event',
    empty: 'No upcoming events',
    emptyHint: 'New events appear here as they are announced.',
    gone: 'This event is no longer listed',
  },
  {
    subtitle: 'Próximamente en la universidad',
    event: 'Evento',
    empty: 'No hay eventos próximos',
    emptyHint: 'Los nuevos eventos aparecerán aquí cuando se anuncien.',
    gone: 'Este evento ya no está publicado',
  },
);
