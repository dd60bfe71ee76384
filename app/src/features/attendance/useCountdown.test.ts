import { act, renderHook } from '@testing-library/react-native';
import { MINUTE, toInstant } from '@university-staff/core/calendar';
import { recordServerTime } from '@/platform/clock';
import { useCountdown } from './useCountdown';

test('on a phone that is 10 minutes fast, a code counts down from 15:00 and then ends', () => {
  const issued = Date.parse('2027-04-14T13:55:00.400Z');
  jest.useFakeTimers({ now: issued + 10 * MINUTE });
  recordServerTime(issued, Date.now(), Date.now());
  const code = { code: 'K7M4XP', issuedAt: toInstant(issued), expiresAt: toInstant(issued + 15 * MINUTE) };
  const { result } = renderHook(() => useCountdown(code));
  expect(result.current).toMatchObject({ time: '15:00', share: 1 });
  act(() => jest.advanceTimersByTime(14 * MINUTE + 1000));
  expect(result.current).toMatchObject({ time: '00:59', isEnding: true });
  act(() => jest.advanceTimersByTime(MINUTE));
  expect(result.current).toBeNull();
  jest.useRealTimers();
});
