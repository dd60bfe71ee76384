import { Alert, Button, Dialog, DialogActions, DialogContent, DialogTitle, TextField } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useNotify, useTranslate } from 'react-admin';
import { authProvider } from './authProvider';
import { session } from './dataProvider';

/** Renews a session that ended during a save, over the form, so that nothing typed is lost. */
export function SignInAgain() {
  const translate = useTranslate();
  const notify = useNotify();
  const [isOpen, setOpen] = useState(false);
  const { mutate, error, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: (password: unknown) =>
      authProvider.login({ username: sessionStorage.getItem('username'), password }),
    onSuccess() {
      setOpen(false);
      notify('session.renewed');
    },
  });
  useEffect(() => {
    const open = () => setOpen(true);
    session.addEventListener('ended', open);
    return () => session.removeEventListener('ended', open);
  }, []);
  return (
    <Dialog open={isOpen} onClose={() => setOpen(false)} fullWidth maxWidth="xs">
      <form
        onSubmit={(event) => {
          event.preventDefault();
          mutate(new FormData(event.currentTarget).get('password'));
        }}
      >
        <DialogTitle>{translate('session.ended')}</DialogTitle>
        <DialogContent>
          <TextField
            name="password"
            type="password"
            label={translate('ra.auth.password')}
            autoComplete="current-password"
            autoFocus
            required
          />
          {error && <Alert severity="error">{translate(error.message)}</Alert>}
        </DialogContent>
        <DialogActions>
          <Button onClick={() => setOpen(false)}>{translate('ra.action.cancel')}</Button>
          <Button type="submit" variant="contained" disabled={isPending}>
            {translate('ra.auth.sign_in')}
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
