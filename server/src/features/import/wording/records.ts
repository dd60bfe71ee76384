import { quoted, type Wordings } from '.';

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const SPANISH_WEEKDAYS = ['lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado'];

interface WeeklySlot {
  day: string;
  block_no: number;
}

const listSlots = (slots: WeeklySlot[], weekdays: string[], block: string) =>
  slots.map(({ day, block_no }) => `${weekdays[Number(day) - 1]} (${block} ${block_no})`).join(', ');

/** What can be said of a row beside other rows and what is stored. */
export const aboutRecords = {
  unknownId: (id: string, kind: string) => ({
    en: `${quoted(id)} is not in ${kind}`,
    es: `${quoted(id)} no está en ${kind}`,
  }),
  termEndsFirst: (start: string, end: string) => ({
    en: `The term ends on ${end}, before it starts on ${start}`,
    es: `El período termina el ${end}, antes de su inicio el ${start}`,
  }),
  termTooLong: (days: number) => ({
    en: `A term lasts at most ${days} days`,
    es: `Un período dura como máximo ${days} días`,
  }),
  outsideTerm: (day: string, start: string, end: string) => ({
    en: `${day} is outside the term, ${start} to ${end}`,
    es: `${day} está fuera del período, que va del ${start} al ${end}`,
  }),
  termHasBegun: (termId: string, today: string) => ({
    en: `The term ${quoted(termId)} has begun, and each past block would raise an alert. In terms, set the column attendance_from to the first day of attendance, such as ${today}`,
    es: `El período ${quoted(termId)} ya comenzó, y cada bloque pasado generaría una alerta. En terms, indica en la columna attendance_from el primer día con asistencia, por ejemplo ${today}`,
  }),
  pastBlocks: (termId: string, count: number, firstDay: string) => ({
    en: `The term ${quoted(termId)} gains blocks that have already ended: ${count}, from ${firstDay} on. Each raises an alert for its teachers until they close it`,
    es: `El período ${quoted(termId)} suma bloques que ya terminaron: ${count}, desde el ${firstDay}. Cada uno genera una alerta para sus docentes hasta que lo cierren`,
  }),
  blockEndsFirst: (start: string, end: string) => ({
    en: `The block ends at ${end}, not after its start at ${start}`,
    es: `El bloque termina a las ${end}, que no es después de su inicio a las ${start}`,
  }),
  usernameTaken: (username: string, ownerId: string) => ({
    en: `${quoted(username)} is already the username of ${quoted(ownerId)}`,
    es: `${quoted(username)} ya es el usuario de ${quoted(ownerId)}`,
  }),
  sectionOfAnotherTerm: (sectionId: string, termId: string) => ({
    en: `The section ${quoted(sectionId)} belongs to ${quoted(termId)}. Each term's sections need ids of their own`,
    es: `La sección ${quoted(sectionId)} pertenece a ${quoted(termId)}. Las secciones de cada período necesitan ids propios`,
  }),
  officialTeaches: (staffId: string) => ({
    en: `${quoted(staffId)} is an official, and only academics see courses`,
    es: `${quoted(staffId)} es funcionario, y solo los académicos ven los cursos`,
  }),
  pastMakeUp: (day: string) => ({
    en: `${day} has passed, so this make-up class gets no block`,
    es: `El ${day} ya pasó, así que esta clase recuperativa no tendrá bloque`,
  }),
  roomOfAnotherSection: (sectionId: string, room: string) => ({
    en: `This block is shared with ${quoted(sectionId)} and takes its room, ${quoted(room)}. To move it, change both`,
    es: `Este bloque se comparte con ${quoted(sectionId)} y usa su sala, ${quoted(room)}. Para moverlo, cambia ambas secciones`,
  }),
  enrolmentEndsFirst: (from: string, to: string) => ({
    en: `${to} is before the first day, ${from}`,
    es: `${to} es anterior al primer día, ${from}`,
  }),
  losesTeachers: (sectionId: string, names: string[]) => ({
    en: `${sectionId} is no longer taught by ${names.join(', ')}`,
    es: `${sectionId} deja de tener como docente a ${names.join(', ')}`,
  }),
  losesSlots: (sectionId: string, slots: WeeklySlot[]) => ({
    en: `${sectionId} no longer meets on ${listSlots(slots, WEEKDAY_NAMES, 'block')}`,
    es: `${sectionId} deja de tener clases el ${listSlots(slots, SPANISH_WEEKDAYS, 'bloque')}`,
  }),
  losesStudents: (sectionId: string, lost: number, total: number) => ({
    en: `${sectionId} loses ${lost} of its ${total} students`,
    es: `${sectionId} pierde ${lost} de sus ${total} estudiantes`,
  }),
} satisfies Wordings;
