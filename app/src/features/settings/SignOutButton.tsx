import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentCount } from '@/platform/queue';
import { signOut } from '@/platform/session';
import { Button, ConfirmSheet, Notice } from '@/ui';

export function SignOutButton() {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const unsent = useUnsentCount();
  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title={t('settings.confirmTitle')}
        message={t('settings.confirmMessage')}
        confirmLabel={t('settings.signOut')}
        cancelLabel={t('settings.stay')}
        onConfirm={signOut}
        onClose={() => setIsAsking(false)}
      >
        {unsent > 0 && <Notice tone="warning" message={t('settings.unsent', { count: unsent })} />}
      </ConfirmSheet>
    </>
  );
}
