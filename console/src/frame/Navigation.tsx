import { Box, Button, ListItemButton, Stack, Typography } from '@mui/material';
import { LinkBase, useLocation, useLogout, useResourceDefinitions, useTranslate } from 'react-admin';
import { mayUse } from '../platform/authProvider';
import { Icon } from '../ui/Icon';
import { colors } from '../ui/theme';
import { Wordmark } from '../ui/Wordmark';
import { LanguageButton } from './LanguageButton';

const ROW = {
  flexGrow: 0,
  gap: 1.5,
  minHeight: 44,
  borderRadius: 1,
  '&[aria-current]': { bgcolor: colors.ink, color: colors.page, fontWeight: 600 },
};

export function Navigation({ onChoose }: { onChoose(): void }) {
  const translate = useTranslate();
  const logout = useLogout();
  const current = useLocation().pathname.split('/')[1];
  const pages = Object.values(useResourceDefinitions()).filter(({ name }) => mayUse(name));
  return (
    <Stack component="nav" spacing={0.5} sx={{ flex: 1, p: 1.5, typography: 'body1' }}>
      <Box sx={{ p: 2 }}>
        <Wordmark />
      </Box>
      {pages.map(({ name, options }) => (
        <ListItemButton
          key={name}
          component={LinkBase}
          to={`/${name}`}
          aria-current={name === current ? 'page' : undefined}
          onClick={onChoose}
          sx={ROW}
        >
          <Icon name={options.icon} />
          {translate(`pages.${name}`)}
        </ListItemButton>
      ))}
      <Stack sx={{ flex: 1, pt: 2, alignItems: 'flex-start', justifyContent: 'flex-end' }}>
        <Typography variant="body2" color="textSecondary" sx={{ px: 2, overflowWrap: 'anywhere' }}>
          {sessionStorage.getItem('username')}
        </Typography>
        <LanguageButton />
        <Button
          startIcon={<Icon name="log-out-outline" />}
          onClick={() => logout(undefined, undefined, false)}
        >
          {translate('ra.auth.logout')}
        </Button>
      </Stack>
    </Stack>
  );
}
