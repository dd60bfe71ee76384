import { useNavigation } from '@react-navigation/native';
import type { Block, BlockState } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Course } from '@/features/courses/course';
import { useFormat } from '@/platform/format';
import { dotted } from '@/platform/text';
import { blockStateTones, Icon, type IconName, radius, size, Text, tones, Touchable } from '@/ui';

const stateIcons: Record<BlockState, IconName> = {
  scheduled: 'time-outline',
  open: 'radio-button-on',
  closed: 'checkmark',
  incomplete: 'warning',
  holiday: 'sunny-outline',
  cancelled: 'close',
};

export function BlockTile({ block, course }: { block: Block; course: Course | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { text, fill } = tones[blockStateTones[block.state]];
  const code = course?.sections.find(({ id }) => block.sectionIds.includes(id))?.code;
  return (
    <Touchable
      aria-label={dotted(
        code,
        course?.name,
        format.day(block.date, 'long'),
        t('timetable.block', { number: block.blockNo }),
        t(`common.blockState.${block.state}`),
      )}
      onPress={() => navigation.navigate('Block', { blockId: block.id })}
      style={[styles.tile, { backgroundColor: fill }]}
    >
      <Text
        variant="tiny"
        color={text}
        centered
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.code}
      >
        {code}
      </Text>
      <Icon name={stateIcons[block.state]} size={14} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.badge,
  },
  code: { fontSize: 10, letterSpacing: -0.2, maxWidth: '100%' },
});
