import { Alert, Button, Stack, TextField } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslate } from 'react-admin';

interface Props {
  /** Whose session is renewed. Without it, the form asks. */
  username?: string;
  signIn(credentials: object): Promise<unknown>;
  children: ReactNode;
}

export function SignInForm({ username, signIn, children }: Props) {
  const translate = useTranslate();
  const { mutate, error, isPending } = useMutation({
    mutationFn: (credentials: object) => signIn(credentials),
  });
  return (
    <Stack
      component="form"
      spacing={2}
      onSubmit={(event) => {
        event.preventDefault();
        mutate({ username, ...Object.fromEntries(new FormData(event.currentTarget)) });
      }}
    >
      {!username && (
        <TextField
          name="username"
          label={translate('ra.auth.username')}
          autoComplete="username"
          autoFocus
          required
        />
      )}
      <TextField
        name="password"
        type="password"
        label={translate('ra.auth.password')}
        autoComplete="current-password"
        autoFocus={Boolean(username)}
        required
      />
      {error && <Alert severity="error">{translate(error.message)}</Alert>}
      <Button type="submit" variant="contained" disabled={isPending}>
        {translate('ra.auth.sign_in')}
      </Button>
      {children}
    </Stack>
  );
}
