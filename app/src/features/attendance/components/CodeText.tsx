import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Text } from '@/ui';

/** Gives each character an equal cell, so that the widest code fits `width` as the narrowest does. */
export function CodeText({ code, width }: { code: string; width: number }) {
  const { t } = useTranslation();
  const characters = [...code];
  const cell = width / characters.length;
  return (
    <View
      accessible
      role="img"
      tabIndex={0}
      aria-label={`${t('attendance.code.label')}: ${characters.join(' ')}`}
      style={{ width, alignSelf: 'center' }}
    >
      <Row aria-hidden style={{ gap: 0 }}>
        {characters.map((character, index) => (
          <Text
            key={index}
            variant="figure"
            color="onHero"
            centered
            allowFontScaling={false}
            style={{ width: cell, fontSize: cell * 0.95, lineHeight: cell * 1.2 }}
          >
            {character}
          </Text>
        ))}
      </Row>
    </View>
  );
}
