import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/format';
import { capitalize, dotted } from '@/platform/text';
import { Badge, Button, Card, colors, ConfirmSheet, Icon, Row, space, Stack, Text, Touchable } from '@/ui';
import type { ShownEntry } from './entries';
import { logbookQueue } from './queue';
import { useEditLock } from './useEditLock';

const stateLooks = {
  pending: { tone: 'neutral', icon: 'time-outline' },
  synced: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'danger', icon: 'alert-circle' },
} as const;

export function EntryCard({ entry }: { entry: ShownEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const lock = useEditLock(entry);
  const [isOpen, setIsOpen] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { id, block, syncState } = entry;
  const explanations = {
    pending: t('logbook.waiting'),
    synced: t('logbook.reference', { reference: entry.portalRef ?? '' }),
    failed: entry.syncError,
  };
  const edit = () =>
    navigation.dispatch(StackActions.push('LogbookEditor', { blockId: block.id, entryId: id }));
  return (
    <Card>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Stack gap="xs">
          <Row>
            <Stack grow>
              <Text variant="meta">{dotted(capitalize(format.day(block.date)), block.start)}</Text>
            </Stack>
            <Badge label={t(`logbook.state.${syncState}`)} {...stateLooks[syncState]} />
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
          </Row>
          <Text variant="row" numberOfLines={isOpen ? undefined : 2}>
            {entry.topic}
          </Text>
          <Text variant="meta" color={syncState === 'failed' ? 'danger' : 'muted'}>
            {explanations[syncState]}
          </Text>
        </Stack>
      </Touchable>
      {isOpen && (
        <Stack gap="md" style={styles.details}>
          {(['activities', 'note'] as const)
            .filter((field) => entry[field])
            .map((field) => (
              <Stack key={field}>
                <Text variant="label">{t(`logbook.${field}`)}</Text>
                <Text selectable>{entry[field]}</Text>
              </Stack>
            ))}
          <Text variant="meta">{entry.authorName}</Text>
          {lock ? (
            <Text variant="meta">{lock}</Text>
          ) : (
            <Button variant="light" icon="create-outline" label={t('logbook.edit')} onPress={edit} />
          )}
          {entry.isRefused && (
            <Button
              variant="light"
              icon="trash-outline"
              label={t('common.discard')}
              onPress={() => setIsDiscarding(true)}
            />
          )}
          <ConfirmSheet
            destructive
            visible={isDiscarding}
            title={t('common.discardQuestion')}
            confirmLabel={t('common.discard')}
            onClose={() => setIsDiscarding(false)}
            onConfirm={() => {
              setIsDiscarding(false);
              void logbookQueue.dismiss([id]);
            }}
          />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
});
