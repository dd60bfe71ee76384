import { Box, Drawer, IconButton, Stack, useMediaQuery } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { universityRoutes } from '@university-staff/core/university';
import { useState } from 'react';
import { useTranslate, type LayoutProps } from 'react-admin';
import { call } from '../platform/api';
import { TimeZone } from '../platform/clock';
import { Icon } from '../ui/Icon';
import { Failed, Loading } from '../ui/states';
import { Wordmark } from '../ui/Wordmark';
import { Navigation } from './Navigation';
import { SignInAgain } from './SignInAgain';

const DRAWER = { width: 280, flexShrink: 0 };

/** The navigation beside a page, or in a narrow window behind a button above it. */
export function Frame({ children }: LayoutProps) {
  const translate = useTranslate();
  const isWide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true });
  const [isOpen, setOpen] = useState(false);
  const {
    data: university,
    error,
    refetch,
  } = useQuery({
    queryKey: ['university'],
    queryFn: () => call(universityRoutes.university),
    staleTime: Infinity,
  });
  const waiting = error ? <Failed error={error} onRetry={refetch} /> : <Loading />;
  return (
    <Stack direction={isWide ? 'row' : 'column'}>
      {!isWide && (
        <Stack component="header" direction="row" sx={{ p: 1, pl: 2.5, justifyContent: 'space-between' }}>
          <Wordmark />
          <IconButton aria-label={translate('navigation')} onClick={() => setOpen(true)}>
            <Icon name="menu-outline" />
          </IconButton>
        </Stack>
      )}
      <Drawer
        variant={isWide ? 'permanent' : 'temporary'}
        anchor={isWide ? 'left' : 'right'}
        open={isOpen}
        onClose={() => setOpen(false)}
        sx={DRAWER}
        slotProps={{ paper: { sx: DRAWER, 'aria-label': isWide ? undefined : translate('navigation') } }}
      >
        <Navigation onChoose={() => setOpen(false)} />
      </Drawer>
      <Box component="main" sx={{ flex: 1, minWidth: 0, maxWidth: 900, p: isWide ? 4 : 2.5 }}>
        {university ? <TimeZone value={university.timeZone}>{children}</TimeZone> : waiting}
      </Box>
      <SignInAgain />
    </Stack>
  );
}
