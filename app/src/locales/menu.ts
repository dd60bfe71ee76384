import { wording } from './wording';

export const menu = wording(
  {
    subtitle: 'This week · prices in CLP',
    site: 'Site',
    day: 'Day',
    notPublishedHint: "This week's dishes appear here once the cafeteria publishes them.",
    noDishes: 'No dishes on this day',
    noDishesHint: 'Try another day or another site.',
  },
  {
    subtitle: 'Esta semana · precios en CLP',
    site: 'Casino',
    day: 'Día',
    notPublishedHint: 'Los platos de esta semana aparecerán aquí cuando el casino los publique.',
    noDishes: 'No hay platos este día',
    noDishesHint: 'Prueba con otro día u otro casino.',
  },
);
