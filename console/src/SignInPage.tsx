import { Typography } from '@mui/material';
import { Login, LoginForm, useTranslate } from 'react-admin';

export function SignInPage() {
  const translate = useTranslate();
  return (
    <Login
      sx={{ '& .RaLogin-avatar': { display: 'none' }, '& .RaLogin-card': { borderRadius: '32px', p: 2 } }}
    >
      <Typography component="h1" variant="h5" sx={{ px: 2, pt: 2, fontWeight: 700 }}>
        University Staff
      </Typography>
      <Typography color="success" sx={{ px: 2, fontWeight: 600 }}>
        {translate('tagline')}
      </Typography>
      <LoginForm />
    </Login>
  );
}
