import { addDays, mondayOf } from '@university-staff/core/calendar';

/** The Monday of the week to show. Cafeterias close on Friday, so a weekend looks ahead. */
export const menuWeekOn = (today: string) => mondayOf(addDays(today, 2));
