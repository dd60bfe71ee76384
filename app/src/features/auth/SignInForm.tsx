import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { reasonOf } from '@/platform/api';
import { errorMessage } from '@/platform/errorMessage';
import { signIn, useSession } from '@/platform/session';
import { useUniversity } from '@/platform/university';
import { Button, IconButton, Notice, Stack, Text, TextField } from '@/ui';

export function SignInForm() {
  const { t } = useTranslation();
  const university = useUniversity();
  const hasExpired = useSession(({ endedBecause }) => endedBecause === 'expired');
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const [showsPassword, setShowsPassword] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const passwordField = useRef<TextInput>(null);
  // With no time in the cache, the password leaves memory with the form.
  const { mutate, error, isPending } = useMutation({ mutationFn: signIn, gcTime: 0 });

  const lacksUsername = username.trim() === '';
  const lacksPassword = password === '';

  function submit() {
    setWasSubmitted(true);
    if (!lacksUsername && !lacksPassword && !isPending) mutate({ username, password });
  }

  return (
    <Stack gap="gutter">
      <Stack>
        <Text variant="title" role="heading">
          {t('auth.signIn')}
        </Text>
        {university && <Text color="muted">{university.name}</Text>}
      </Stack>
      {hasExpired && !error && <Notice tone="warning" icon="time" message={t('auth.expired')} />}
      <TextField
        label={t('auth.username')}
        value={username}
        onChangeText={setUsername}
        error={wasSubmitted && lacksUsername ? t('auth.usernameMissing') : undefined}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <TextField
        ref={passwordField}
        label={t('auth.password')}
        value={password}
        onChangeText={setPassword}
        error={wasSubmitted && lacksPassword ? t('auth.passwordMissing') : undefined}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        secureTextEntry={!showsPassword}
        enterKeyHint="go"
        onSubmitEditing={submit}
        trailing={
          <IconButton
            icon={showsPassword ? 'eye-off-outline' : 'eye-outline'}
            label={t(showsPassword ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setShowsPassword(!showsPassword)}
          />
        }
      />
      {error && (
        <Notice
          tone="danger"
          message={reasonOf(error) === 'unreachable' ? t('auth.connectionNeeded') : errorMessage(error)}
        />
      )}
      <Button label={t('auth.signIn')} busy={isPending} onPress={submit} />
    </Stack>
  );
}
