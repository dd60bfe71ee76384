import { Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

export function Page({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Stack spacing={2}>
      <title>{`${title} · University Staff`}</title>
      <Stack direction="row" spacing={2} sx={{ minHeight: 44, alignItems: 'center' }}>
        <Typography variant="h1" sx={{ flex: 1, overflowWrap: 'anywhere' }}>
          {title}
        </Typography>
        {action}
      </Stack>
      {children}
    </Stack>
  );
}
