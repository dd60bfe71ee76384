import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { errorMessage } from '@/platform/errorMessage';
import { toast } from '@/platform/toast';
import { Button, Card, ConfirmSheet, Notice, Text } from '@/ui';
import { closeBlock } from '../data/blockActions';
import { useRegister } from '../data/registerStore';
import { useCancellationAlert } from '../useCancellationAlert';

/** Names who will be absent. The list stays live, so a late check-in leaves it. */
export function CloseSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { block, rows } = useRegister((register) => register);
  const close = useMutation({ mutationFn: closeBlock, onSuccess: () => toast(t('attendance.close.done')) });
  const cancelClass = useCancellationAlert();
  const names = rows.filter(({ mark }) => !mark).map(({ name }) => name);
  const count = names.length;
  const hasNoMarks = count > 0 && count === rows.length;

  return (
    <ConfirmSheet
      visible
      title={t('attendance.close.title')}
      message={`${count > 0 ? t('attendance.close.unmarked', { count }) : t('attendance.close.allMarked')} ${t('attendance.close.correctLater')}`}
      confirmLabel={count > 0 ? t('attendance.close.confirm', { count }) : t('attendance.close.action')}
      cancelLabel={t('attendance.close.keepOpen')}
      destructive={hasNoMarks}
      busy={close.isPending}
      error={close.error ? errorMessage(close.error) : undefined}
      onConfirm={() => close.mutate(block.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      {count > 0 && (
        <>
          {hasNoMarks && <Notice tone="danger" message={t('attendance.close.noMarks')} />}
          {hasNoMarks && cancelClass && (
            <Button
              variant="secondary"
              icon="megaphone-outline"
              label={t('attendance.close.notHeld')}
              onPress={() => {
                onClose();
                cancelClass();
              }}
            />
          )}
          <Card>
            {/* One text, since a class can have hundreds. */}
            <Text variant="strong" style={styles.names}>
              {names.join('\n')}
            </Text>
          </Card>
        </>
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ names: { lineHeight: 26 } });
