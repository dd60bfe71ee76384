import { useNavigation } from '@react-navigation/native';
import type { Block } from '@university-staff/core/attendance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/format';
import { capitalize, dotted } from '@/platform/text';
import { Badge, Icon, ListRow, Notice, Sheet, size, space, Touchable } from '@/ui';
import { type Course, findCourse } from './course';
import { incompleteOf } from './schedule';

interface Props {
  blocks: readonly Block[];
  courses: readonly Course[] | undefined;
  look: 'banner' | 'mark';
}

/** Counts the incomplete among `blocks` and leads to them: straight to a single one, else through a list. */
export function IncompleteBlocks({ blocks, courses, look }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isListing, setIsListing] = useState(false);
  const incomplete = incompleteOf(blocks).reverse();
  const [latest] = incomplete;
  if (!latest) return null;

  function open({ id }: Block) {
    setIsListing(false);
    navigation.navigate('Block', { blockId: id });
  }

  const onPress = () => (incomplete.length === 1 ? open(latest) : setIsListing(true));
  const label = t(`courses.incomplete.${look}`, { count: incomplete.length });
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
        {incomplete.map((block) => (
          <ListRow
            key={block.id}
            title={findCourse(courses, block.sectionId)?.name ?? block.room}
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
