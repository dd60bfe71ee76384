import type { Block } from '@university-staff/core/attendance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { capitalize, dotted } from '@/platform/text';
import { BlockStateBadge, Empty, FieldError, Icon, ListRow, Sheet, Stack, Text } from '@/ui';

interface Props {
  blocks: Block[];
  chosen: Block | undefined;
  isMissing: boolean;
  onChange: (blockId: string) => void;
}

export function BlockField({ blocks, chosen, isMissing, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const describe = ({ date, start, end, room }: Block) => ({
    title: capitalize(format.day(date, 'long')),
    detail: dotted(`${start}–${end}`, room),
  });

  function choose(blockId: string) {
    onChange(blockId);
    setIsOpen(false);
  }

  return (
    <Stack gap="xs">
      <Text variant="label">{t('alerts.block')}</Text>
      <ListRow
        {...(chosen ? describe(chosen) : { title: t('alerts.pickBlock') })}
        leading={<Icon name="calendar-outline" />}
        trailing={<Icon name="chevron-down" color="muted" />}
        onPress={() => setIsOpen(true)}
      />
      <FieldError label={t('alerts.block')} message={isMissing && t('alerts.chooseBlock')} />
      <Sheet visible={isOpen} title={t('alerts.block')} onClose={() => setIsOpen(false)}>
        {blocks.length === 0 && <Empty icon="calendar-outline" title={t('alerts.noBlocks')} />}
        {blocks.map((block) => (
          <ListRow
            key={block.id}
            {...describe(block)}
            trailing={block.state !== 'scheduled' && <BlockStateBadge state={block.state} />}
            onPress={() => choose(block.id)}
          />
        ))}
      </Sheet>
    </Stack>
  );
}
