import type { Block } from '@university-staff/core/attendance';
import { NO_MARK_LETTER, wholePercent, type CourseAttendance } from '@university-staff/core/courses';
import type { Course } from './sections';

const WORDS = {
  es: {
    title: 'asistencia',
    leading: ['ID', 'Nombre', 'Sección', 'Inscrito', 'Presente', 'Ausente', 'Justificado', 'Asistencia (%)'],
    yes: 'Sí',
    no: 'No',
    states: {
      scheduled: '',
      closed: '',
      open: 'abierto',
      incomplete: 'incompleto',
      holiday: 'feriado',
      cancelled: 'cancelado',
    },
  },
  en: {
    title: 'attendance',
    leading: ['ID', 'Name', 'Section', 'Enrolled', 'Present', 'Absent', 'Justified', 'Attendance (%)'],
    yes: 'Yes',
    no: 'No',
    states: {
      scheduled: '',
      closed: '',
      open: 'open',
      incomplete: 'incomplete',
      holiday: 'holiday',
      cancelled: 'cancelled',
    },
  },
};

export type Cell = string | number | null;

export interface Register {
  fileName: string;
  header: string[];
  rows: Cell[][];
}

/** A row for each student and a column for each block. A heading names any state that keeps it out of the totals. */
export function toRegister(course: Course, report: CourseAttendance, language: keyof typeof WORDS): Register {
  const words = WORDS[language];
  const labelsOf = (sectionIds: string[]) =>
    sectionIds
      .filter((id) => course.sectionIds.includes(id))
      .map((id) => course.labels[id])
      .join(' + ');
  // Labs, and sections before they merged, have blocks side by side.
  const sharesPeriod = (block: Block) =>
    report.blocks.some(
      ({ id, date, blockNo }) => id !== block.id && date === block.date && blockNo === block.blockNo,
    );
  function heading(block: Block) {
    const state = words.states[block.state];
    const parts = [
      block.date,
      `B${block.blockNo}`,
      sharesPeriod(block) && labelsOf(block.sectionIds),
      state && `(${state})`,
    ];
    return parts.filter(Boolean).join(' ');
  }
  const name = [words.title, ...Object.values(course.labels), course.term.id].join('_');
  return {
    fileName: name
      .normalize('NFD')
      .replace(/\p{Mark}/gu, '')
      .replace(/[^\w-]+/g, '-')
      .slice(0, 120),
    header: [...words.leading, ...report.blocks.map(heading)],
    rows: report.students.map((student) => [
      student.studentId,
      student.name,
      labelsOf(student.sectionIds),
      student.enrolled ? words.yes : words.no,
      student.present,
      student.absent,
      student.justified,
      student.rate === null ? null : wholePercent(student.rate, student.atRisk),
      ...[...student.marks].map((letter) => (letter === NO_MARK_LETTER ? null : letter)),
    ]),
  };
}
