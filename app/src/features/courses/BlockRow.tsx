import type { Block } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dotted } from '@/platform/text';
import { BlockStateBadge, Card, colors, radius, Row, space, Stack, surface, Text, useIsNarrow } from '@/ui';
import { type Course, sectionLabels } from './course';
import { turnoutOf } from './turnout';

interface Props {
  block: Block;
  course: Course | undefined;
  title: string;
  onPress: () => void;
}

/** A class, led by its starting time. */
export function BlockRow({ block, course, title, onPress }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  // Sections are named only for a block, such as a lab, that is not the whole course's.
  const isPartial = course !== undefined && block.sectionIds.length < course.sections.length;
  const sections = isPartial && sectionLabels(course, block.sectionIds).join(' + ');
  const badge = <BlockStateBadge state={block.state} />;
  return (
    <Card onPress={onPress} style={styles.row}>
      <View style={styles.time}>
        <Text variant="row" maxFontSizeMultiplier={1.4} style={styles.digits}>
          {block.start}
        </Text>
      </View>
      <Stack grow>
        <Text variant="row">{title}</Text>
        <Text variant="meta">{dotted(block.room, sections, turnoutOf(block, t))}</Text>
        {isNarrow && <Row style={styles.below}>{badge}</Row>}
      </Stack>
      {!isNarrow && badge}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.between, padding: space.md },
  time: { ...surface, backgroundColor: colors.page, borderRadius: radius.badge, padding: space.sm },
  digits: { fontSize: 15, fontVariant: ['tabular-nums'] },
  below: { marginTop: space.xs },
});
