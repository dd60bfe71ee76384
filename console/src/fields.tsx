import { Button, Chip } from '@mui/material';
import type { NewsRecord } from '@university-staff/core/news';
import { useContext } from 'react';
import {
  DateField,
  TextInput,
  useLocale,
  useRecordContext,
  useSimpleFormIterator,
  useTranslate,
} from 'react-admin';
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
  const locale = useLocale();
  return (
    <DateField
      locales={locale}
      source={source}
      showTime
      options={{ timeZone, dateStyle: 'medium', timeStyle: 'short', hourCycle: 'h23' }}
    />
  );
}

export function DayField({ source }: { source: string }) {
  const locale = useLocale();
  return <DateField source={source} locales={locale} options={{ dateStyle: 'medium', timeZone: 'UTC' }} />;
}

export function AddButton({ label }: { label: string }) {
  const { add } = useSimpleFormIterator();
  const translate = useTranslate();
  return (
    <Button variant="outlined" size="small" sx={{ my: 1 }} onClick={() => add()}>
      {translate(label)}
    </Button>
  );
}

const TONES = { pending: 'default', confirmed: 'success', unconfirmed: 'error' } as const;

export function ConfirmationField() {
  const confirmation = useRecordContext<NewsRecord>()?.confirmation ?? 'pending';
  const translate = useTranslate();
  return <Chip size="small" color={TONES[confirmation]} label={translate(`portal.${confirmation}`)} />;
}
