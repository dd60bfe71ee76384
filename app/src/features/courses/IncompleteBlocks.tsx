import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/format';
import { capitalize, dotted } from '@/platform/text';
import { Badge, Icon, ListRow, Notice, Sheet, size, space, Touchable } from '@/ui';
import type { IncompleteBlock } from './schedule';

interface Props {
  blocks: readonly IncompleteBlock[];
  look: 'banner' | 'mark';
}

/** Counts incomplete blocks and leads to them: straight to a single one, else through a list. */
export function IncompleteBlocks({ blocks, look }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isListing, setIsListing] = useState(false);
  const [latest] = blocks;
  if (!latest) return null;

  function open({ id }: IncompleteBlock) {
    setIsListing(false);
    navigation.navigate('Block', { blockId: id });
  }

  const onPress = () => (blocks.length === 1 ? open(latest) : setIsListing(true));
  const label = t(`courses.incomplete.${look}`, { count: blocks.length });
  return (
    <>
      {look === 'banner' ? (
        <Notice tone="warning" message={label} onPress={onPress} />
      ) : (
        <Touchable aria-label={label} onPress={onPress} style={styles.mark}>
          <Badge tone="warning" icon="warning" label={label} />
          <Icon name="chevron-forward" size={14} color="warning" />
        </Touchable>
      )}
      <Sheet
        visible={isListing}
        title={t('courses.incomplete.title')}
        message={t('courses.incomplete.hint')}
        onClose={() => setIsListing(false)}
      >
        {blocks.map((block) => (
          <ListRow
            key={block.id}
            title={block.courseName}
            detail={dotted(capitalize(format.day(block.date)), block.start, block.room)}
            leading={<Icon name="warning" color="warning" />}
            trailing={<Icon name="chevron-forward" size={18} color="muted" />}
            onPress={() => open(block)}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  mark: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    marginTop: -space.sm,
    marginBottom: -space.between,
  },
});
