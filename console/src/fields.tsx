import { Chip } from '@mui/material';
import type { NewsRecord } from '@university-staff/core/news';
import { useContext } from 'react';
import { DateField, TextInput, useRecordContext, useTranslate } from 'react-admin';
import { TimeZone, toWallClock } from './clock';

export function InstantInput({ source }: { source: string }) {
  const timeZone = useContext(TimeZone);
  const translate = useTranslate();
  return (
    <TextInput
      source={source}
      type="datetime-local"
      format={(value) => toWallClock(value, timeZone)}
      helperText={translate('clock', { timeZone })}
      slotProps={{ inputLabel: { shrink: true } }}
    />
  );
}

export function InstantField({ source }: { source: string }) {
  const timeZone = useContext(TimeZone);
  return (
    <DateField
      source={source}
      showTime
      options={{ timeZone, dateStyle: 'medium', timeStyle: 'short', hourCycle: 'h23' }}
    />
  );
}

const TONES = { pending: 'default', confirmed: 'success', unconfirmed: 'error' } as const;

export function ConfirmationField() {
  const confirmation = useRecordContext<NewsRecord>()?.confirmation ?? 'pending';
  const translate = useTranslate();
  return <Chip size="small" color={TONES[confirmation]} label={translate(`portal.${confirmation}`)} />;
}
