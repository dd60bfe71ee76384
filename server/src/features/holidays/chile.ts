import { addDays } from '@university-staff/core/calendar';

const GOOD_FRIDAY = 'easter -2';
const EASTER_SUNDAY = 'easter';

/** Chile's national holidays between two days, inclusive. */
export async function nationalHolidays(first: string, last: string) {
  // The library holds every country's rules, so it is loaded only when a term needs it.
  const { default: Holidays } = await import('date-holidays');
  const chile = new Holidays('CL', { languages: ['es'], types: ['public'] });
  const holidays: { date: string; name: string }[] = [];
  for (let year = Number(first.slice(0, 4)); year <= Number(last.slice(0, 4)); year++) {
    for (const { date, name, rule } of chile.getHolidays(year)) {
      const day = date.slice(0, 10);
      // The library lists Easter Sunday, but the legal holiday is Holy Saturday, a teaching day.
      if (rule !== EASTER_SUNDAY) holidays.push({ date: day, name });
      if (rule === GOOD_FRIDAY) holidays.push({ date: addDays(day, 1), name: 'Sábado Santo' });
    }
  }
  return holidays.filter(({ date }) => first <= date && date <= last);
}
