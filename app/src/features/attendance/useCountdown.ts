import type { AttendanceCode } from '@university-staff/core/attendance';
import { SECOND } from '@university-staff/core/calendar';
import { useNow } from '@/platform/clock';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** A code's time left on the server's clock, or null once there is none. */
export function useCountdown(code: AttendanceCode | null) {
  const now = useNow(SECOND);
  if (!code) return null;
  const expiry = Date.parse(code.expiresAt);
  const lifetime = expiry - Date.parse(code.issuedAt);
  const seconds = Math.floor(Math.min(lifetime, expiry - now) / SECOND);
  if (seconds <= 0) return null;
  return {
    code: code.code,
    time: `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`,
    share: (seconds * SECOND) / lifetime,
    isEnding: seconds <= 60,
  };
}

export type Countdown = NonNullable<ReturnType<typeof useCountdown>>;
