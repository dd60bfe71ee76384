import { wording } from './wording';

export const timetable = wording(
  {
    previous: 'Previous week',
    next: 'Next week',
    thisWeek: 'Back to this week',
    block: 'Block {{number}}',
    noAttendance: 'no attendance',
    empty: 'No classes this week',
  },
  {
    previous: 'Semana anterior',
    next: 'Semana siguiente',
    thisWeek: 'Volver a esta semana',
    block: 'Bloque {{number}}',
    noAttendance: 'sin asistencia',
    empty: 'No hay clases esta semana',
  },
);
