import { wording } from './wording';

export const menu = wording(
  {
    thisWeek: 'This week',
    nextWeek: 'Next week',
    site: 'Site',
    day: 'Day',
    notPublishedHint: 'The dishes appear here once the cafeteria publishes them.',
    noDishes: 'No dishes on this day',
    noDishesHint: 'Try another day or another site.',
  },
  {
    thisWeek: 'Esta semana',
    nextWeek: 'Próxima semana',
    site: 'Casino',
    day: 'Día',
    notPublishedHint: 'Los platos aparecerán aquí cuando el casino los publique.',
    noDishes: 'No hay platos este día',
    noDishesHint: 'Prueba con otro día u otro casino.',
  },
);
