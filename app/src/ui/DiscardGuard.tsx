import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';

/** While `active`, asks before a back button, a gesture or a closing tab drops typed text. */
export function DiscardGuard({ active }: { active: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (!active || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [active]);

  return (
    <ConfirmSheet
      destructive
      visible={leaving !== undefined}
      title={t('common.discardQuestion')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepWriting')}
      onClose={() => setLeaving(undefined)}
      onConfirm={() => {
        setLeaving(undefined);
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
}
