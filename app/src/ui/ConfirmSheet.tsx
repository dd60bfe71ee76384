import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
  /** Why the last attempt failed. */
  error?: string;
}

/** Asks before an action. `Alert.alert` would do nothing in a browser. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  busy,
  error,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const footer = (
    <>
      {error ? <Notice tone="danger" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={sheet.onClose} />
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}
