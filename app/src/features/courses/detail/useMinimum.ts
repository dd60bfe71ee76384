import { useFormat } from '@/platform/format';
import { useUniversity } from '@/platform/university';

/** The university's minimum attendance, as text. */
export const useMinimum = () => useFormat().percent(useUniversity()?.minimumAttendance ?? 0);
