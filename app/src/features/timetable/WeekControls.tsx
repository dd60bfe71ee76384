import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { IconButton, Row, size, Text, Touchable } from '@/ui';

interface Props {
  monday: string;
  saturday: string;
  /** Weeks from this one. */
  offset: number;
  onChange: (offset: number) => void;
}

export function WeekControls({ monday, saturday, offset, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const thisYear = useToday().slice(0, 4);
  const from = format.day(monday, monday.slice(0, 7) === saturday.slice(0, 7) ? 'number' : 'dayMonth');
  const to = format.day(saturday, saturday.startsWith(thisYear) ? 'dayMonth' : 'full');
  return (
    <Row>
      <IconButton icon="chevron-back" label={t('timetable.previous')} onPress={() => onChange(offset - 1)} />
      <Touchable disabled={offset === 0} onPress={() => onChange(0)} style={styles.week}>
        <Text variant="row" centered aria-live="polite">
          {from} – {to}
        </Text>
        {offset === 0 ? (
          <Text variant="meta" centered>
            {t('timetable.thisWeek')}
          </Text>
        ) : (
          <Text variant="metaStrong" color="accentText" centered>
            {t('timetable.backToThisWeek')}
          </Text>
        )}
      </Touchable>
      <IconButton icon="chevron-forward" label={t('timetable.next')} onPress={() => onChange(offset + 1)} />
    </Row>
  );
}

const styles = StyleSheet.create({ week: { flex: 1, minHeight: size.target, justifyContent: 'center' } });
