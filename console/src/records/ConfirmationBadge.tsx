import { Chip } from '@mui/material';
import type { NewsRecord } from '@university-staff/core/news';
import { useTranslate } from 'react-admin';

const TONES = { pending: 'default', confirmed: 'success', unconfirmed: 'error' } as const;

export function ConfirmationBadge({ confirmation }: Pick<NewsRecord, 'confirmation'>) {
  const translate = useTranslate();
  return <Chip size="small" color={TONES[confirmation]} label={translate(`portal.${confirmation}`)} />;
}
