import { Alert, Button, LinearProgress, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';

export function Loading() {
  const translate = useTranslate();
  return <LinearProgress aria-label={translate('ra.page.loading')} />;
}

export function Failed({ error, onRetry }: { error: Error; onRetry(): void }) {
  const translate = useTranslate();
  return (
    <Alert
      severity="error"
      sx={{ alignItems: 'center' }}
      action={<Button onClick={() => onRetry()}>{translate('actions.retry')}</Button>}
    >
      {translate(error.message)}
    </Alert>
  );
}

export function Empty({ message }: { message: string }) {
  return (
    <Typography
      color="textSecondary"
      sx={{ p: 4, textAlign: 'center', border: '1px dashed', borderColor: 'divider', borderRadius: 1 }}
    >
      {message}
    </Typography>
  );
}
