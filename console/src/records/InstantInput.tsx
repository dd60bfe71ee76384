import { useContext } from 'react';
import { TextInput, useTranslate } from 'react-admin';
import { TimeZone, toWallClock } from '../platform/clock';

export function InstantInput({ source, hint = 'hints.clock' }: { source: string; hint?: string }) {
  const timeZone = useContext(TimeZone);
  const translate = useTranslate();
  return (
    <TextInput
      source={source}
      type="datetime-local"
      format={(value) => toWallClock(value, timeZone)}
      helperText={translate(hint, { timeZone })}
      slotProps={{ inputLabel: { shrink: true } }}
    />
  );
}
