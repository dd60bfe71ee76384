import { useNavigation } from '@react-navigation/native';
import { type Block, isInWindow, opensAt } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { type Course, sectionLabels } from '@/features/courses/course';
import { hasStarted } from '@/features/courses/schedule';
import { turnoutOf } from '@/features/courses/turnout';
import { useRelativeDay } from '@/features/courses/useRelativeDay';
import { useNow, wallClock } from '@/platform/clock';
import { useOnline } from '@/platform/connection';
import { dotted } from '@/platform/text';
import { Button, HeroCard, Icon, Row, Stack, Text, Touchable } from '@/ui';

interface Props {
  block: Block;
  course: Course | undefined;
  title: string;
}

/** The class that is on, with attendance one tap away; before its window opens, the next class. */
export function ClassCard({ block, course, title }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const relativeDay = useRelativeDay();
  const online = useOnline();
  const now = useNow();
  const canStart = isInWindow(block, now);
  const open = (mode?: 'code' | 'manual') =>
    navigation.navigate('Block', { blockId: block.id, ...(mode && { mode }) });

  const when = canStart
    ? dotted(
        t(hasStarted(block, now) ? 'home.now' : 'home.soon'),
        t('home.blockNo', { number: block.blockNo }),
      )
    : dotted(t('home.next'), relativeDay(block.date));

  return (
    <HeroCard>
      <Touchable onPress={() => open()}>
        <Stack gap="xs">
          <Text variant="label" color="accent">
            {dotted(when, `${block.start}–${block.end}`)}
          </Text>
          <Text variant="heading" color="onHero">
            {title}
          </Text>
          <Text variant="meta" color="heroMuted">
            {dotted(sectionLabels(course, block.sectionIds).join(' + '), block.room, turnoutOf(block, t))}
          </Text>
        </Stack>
      </Touchable>
      {canStart ? (
        <Row wrap gap="between">
          <Button
            grow
            variant="light"
            icon="keypad-outline"
            label={t('home.startCode')}
            disabled={!online}
            onPress={() => open('code')}
          />
          <Button
            grow
            variant={online ? 'dark' : 'light'}
            icon="list-outline"
            label={t('home.manual')}
            onPress={() => open('manual')}
          />
        </Row>
      ) : (
        <Row>
          <Icon name="time-outline" size={16} color="heroMuted" />
          <Text variant="metaStrong" color="onHero">
            {t('home.opensAt', { time: wallClock(opensAt(block)).time })}
          </Text>
        </Row>
      )}
      {canStart && !online && (
        <Text variant="meta" color="heroMuted">
          {t('home.codeOffline')}
        </Text>
      )}
    </HeroCard>
  );
}
