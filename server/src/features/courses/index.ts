import { courseRoutes as routes } from '@university-staff/core/courses';
import type { Feature } from '../../platform/context';
import { handle, type Call, type StaffCaller } from '../../platform/http/endpoint';
import { toRegister } from './register';
import { readReport } from './report';
import { readRoster } from './roster';
import { courseOf, sectionsOfStaff, termsOfTeacher } from './sections';
import { toCsv, toXlsx } from './spreadsheets';

export { courseOf, enrolledToday } from './sections';

export const courses: Feature = (context) => {
  const { sql } = context.db;
  const find = ({ params, staff }: StaffCaller & { params: { id: string } }) =>
    courseOf(sql, params.id, staff.id);
  async function register(call: Call<typeof routes.registerCsv>) {
    const course = await find(call);
    return toRegister(course, await readReport(context, course), call.query.language);
  }

  return {
    endpoints: [
      handle(routes.terms, ({ staff }) => termsOfTeacher(sql, staff.id)),
      handle(routes.sections, ({ staff, query }) => sectionsOfStaff(context, staff.id, query.term)),
      handle(routes.roster, async (call) => readRoster(context, await find(call))),
      handle(routes.attendance, async (call) => readReport(context, await find(call))),
      handle(routes.registerCsv, async (call) => toCsv(await register(call))),
      handle(routes.registerXlsx, async (call) => toXlsx(await register(call))),
    ],
  };
};
