import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNews, useUnread } from '@/features/news';
import { dotted } from '@/platform/text';
import { Card, colors, Icon, type IconName, Row, SectionTitle, size, space, Text } from '@/ui';

const PLACES = [
  ['Links', 'link'],
  ['Map', 'map'],
  ['Menu', 'restaurant'],
] as const;

export function QuickAccess() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnread(useNews().data).size;
  const news = t('common.screens.News');
  const unread = count > 0 && t('news.unread', { count });
  return (
    <>
      <SectionTitle>{t('home.quickAccess')}</SectionTitle>
      <Row>
        <Tile
          icon="newspaper"
          text={unread || news}
          label={dotted(news, unread)}
          onPress={() => navigation.navigate('Main', { screen: 'Tabs', params: { screen: 'News' } })}
        />
        {PLACES.map(([screen, icon]) => (
          <Tile
            key={screen}
            icon={icon}
            text={t(`common.screens.${screen}`)}
            onPress={() => navigation.navigate('Main', { screen })}
          />
        ))}
      </Row>
    </>
  );
}

interface TileProps {
  icon: IconName;
  text: string;
  label?: string;
  onPress: () => void;
}

function Tile({ icon, text, label = text, onPress }: TileProps) {
  return (
    <Card aria-label={label} onPress={onPress} style={styles.tile}>
      <View style={styles.disc}>
        <Icon name={icon} size={22} />
      </View>
      <Text variant="metaStrong" centered maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: space.md,
  },
  disc: {
    width: size.target,
    height: size.target,
    borderRadius: size.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
});
