import { z } from 'zod';
import { resourceRoutes } from '../admin';
import { Day, Id, requiredText } from '../contract';

export const HolidayInput = z.object({ date: Day, localName: requiredText(200) });
export type HolidayInput = z.infer<typeof HolidayInput>;

const StoredHoliday = HolidayInput.extend({ id: Id });
export type StoredHoliday = z.infer<typeof StoredHoliday>;

export const holidayRoutes = resourceRoutes('holidays', {
  input: HolidayInput,
  stored: StoredHoliday,
  access: 'registrar',
});
