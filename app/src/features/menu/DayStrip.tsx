import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/format';
import { capitalize } from '@/platform/text';
import { colors, Row, space, surface, Text, Touchable } from '@/ui';

interface Props {
  dates: string[];
  value: string;
  onChange: (date: string) => void;
}

export function DayStrip({ dates, value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row role="tablist" aria-label={t('menu.day')}>
      {dates.map((date) => {
        const selected = date === value;
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(date)}
            style={[styles.day, selected && styles.selected]}
          >
            <Text variant="metaStrong" color={selected ? 'accent' : 'muted'} maxFontSizeMultiplier={1.3}>
              {capitalize(format.day(date, 'weekday'))}
            </Text>
            <Text variant="section" color={selected ? 'onHero' : 'ink'} maxFontSizeMultiplier={1.3}>
              {format.day(date, 'number')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { ...surface, flex: 1, alignItems: 'center', paddingVertical: space.between },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
});
