import { Button, Dialog, DialogContent, DialogContentText, DialogTitle } from '@mui/material';
import { useEffect, useState } from 'react';
import { useTranslate } from 'react-admin';
import { session } from '../platform/api';
import { authProvider } from '../platform/authProvider';
import { SignInForm } from './SignInForm';

/** Renews an ended session over the page, while the calls that met its end wait, so that nothing is lost. */
export function SignInAgain() {
  const translate = useTranslate();
  const username = sessionStorage.getItem('username') ?? '';
  const [waiting, setWaiting] = useState<((isRenewed: boolean) => void)[]>([]);
  useEffect(() => {
    session.renew = () => new Promise((resolve) => setWaiting((others) => [...others, resolve]));
    return () => void delete session.renew;
  }, []);
  function answer(isRenewed: boolean) {
    setWaiting((calls) => {
      for (const resolve of calls) resolve(isRenewed);
      return [];
    });
  }
  return (
    <Dialog open={waiting.length > 0} onClose={() => answer(false)} fullWidth maxWidth="xs">
      <DialogTitle>{translate('session.ended')}</DialogTitle>
      <DialogContent>
        <DialogContentText sx={{ mb: 2 }}>{translate('session.goOn', { username })}</DialogContentText>
        <SignInForm
          username={username}
          signIn={(given) => authProvider.login(given).then(() => answer(true))}
        >
          <Button onClick={() => answer(false)}>{translate('ra.action.cancel')}</Button>
        </SignInForm>
      </DialogContent>
    </Dialog>
  );
}
