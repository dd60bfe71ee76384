import { wording } from './wording';

export const timetable = wording(
  {
    previous: 'Previous week',
    next: 'Next week',
    thisWeek: 'This week',
    backToThisWeek: 'Back to this week',
    block: 'Block {{number}}',
    noAttendance: 'no attendance',
    empty: 'No classes this week',
  },
  {
    previous: 'Semana anterior',
    next: 'Semana siguiente',
    thisWeek: 'Esta semana',
    backToThisWeek: 'Volver a esta semana',
    block: 'Bloque {{number}}',
    noAttendance: 'sin asistencia',
    empty: 'No hay clases esta semana',
  },
);
