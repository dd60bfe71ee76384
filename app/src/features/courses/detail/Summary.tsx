import type { Block } from '@university-staff/core/attendance';
import { countsTowardsRate, type CourseAttendance, rateOf } from '@university-staff/core/courses';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/platform/format';
import { colors, HeroCard, Row, space, Stack, Text, textGrowth } from '@/ui';
import { isBelowMinimum } from './rosterFilter';
import { useMinimum } from './useMinimum';

export function Summary({ report: { rate, blocks, students } }: { report: CourseAttendance }) {
  const { t } = useTranslation();
  const format = useFormat();
  const minimum = useMinimum();
  const classes = blocks.filter(({ state }) => state !== 'holiday' && state !== 'cancelled');
  const due = classes.filter(({ state }) => state === 'closed' || state === 'incomplete');
  return (
    <HeroCard>
      <Row spread gap="md">
        <Stack>
          <Text variant="label" color="heroMuted" maxFontSizeMultiplier={textGrowth.limited}>
            {t('courses.summary.label')}
          </Text>
          <Text variant="figure" color="onHero">
            {rate === null ? '–' : format.percent(rate)}
          </Text>
        </Stack>
        <Stack grow>
          <Text
            variant="strong"
            color="accent"
            maxFontSizeMultiplier={textGrowth.limited}
            style={styles.figures}
          >
            {t('courses.summary.closed', {
              closed: classes.filter(countsTowardsRate).length,
              total: classes.length,
            })}
          </Text>
          <Text
            variant="meta"
            color="heroMuted"
            maxFontSizeMultiplier={textGrowth.limited}
            style={styles.figures}
          >
            {rate === null
              ? t('courses.noRate')
              : t('courses.summary.atRisk', {
                  count: students.filter(isBelowMinimum).length,
                  minimum,
                })}
          </Text>
        </Stack>
      </Row>
      {due.length > 0 && <Bars blocks={due} />}
    </HeroCard>
  );
}

/** A bar as tall as each closed block's rate, and an amber stub for each incomplete block. */
function Bars({ blocks }: { blocks: Block[] }) {
  const { t } = useTranslation();
  // The gaps narrow as the term fills, so that a whole term fits a small phone.
  const gap = Math.min(6, 72 / blocks.length);
  return (
    <View accessible role="img" aria-label={t('courses.summary.chart')} style={[styles.chart, { gap }]}>
      {blocks.map(({ id, state, counts }) => (
        <View
          key={id}
          style={[
            styles.bar,
            state === 'closed' ? { height: `${(rateOf(counts) ?? 0) * 100}%` } : styles.incomplete,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { textAlign: 'right' },
  chart: { height: 48, flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, maxWidth: space.xl, minHeight: 2, borderRadius: space.xs, backgroundColor: colors.accent },
  incomplete: { height: 7, backgroundColor: colors.heroWarning },
});
