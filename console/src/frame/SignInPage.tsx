import { Box, Stack } from '@mui/material';
import { useLogin } from 'react-admin';
import { colors } from '../ui/theme';
import { Wordmark } from '../ui/Wordmark';
import { LanguageButton } from './LanguageButton';
import { SignInForm } from './SignInForm';

export function SignInPage() {
  const login = useLogin();
  return (
    <Box component="main" sx={{ minHeight: '100dvh', p: 2.5, pt: '15dvh', bgcolor: colors.ink }}>
      <Stack spacing={3} sx={{ maxWidth: 380, mx: 'auto', p: 4, borderRadius: '32px', bgcolor: colors.page }}>
        <Wordmark component="h1" />
        <SignInForm signIn={login}>
          <LanguageButton />
        </SignInForm>
      </Stack>
    </Box>
  );
}
