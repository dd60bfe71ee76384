import { useNavigation } from '@react-navigation/native';
import type { NewsItem } from '@university-staff/core/news';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/format';
import { useStaff } from '@/platform/session';
import { Badge, Card, Icon, Row, Stack, Text, tones } from '@/ui';
import { markRead } from './readState';
import { useNewsText } from './useNewsText';

/** An attendance alert leads straight to its block, and any other item to its text. */
export function NewsCard({ item, isUnread }: { item: NewsItem; isUnread: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const staff = useStaff();
  const { title, body, source } = useNewsText(item);
  const { id, blockId } = item;

  function open() {
    if (!blockId) return navigation.navigate('NewsItem', { id });
    markRead(staff.id, [id]);
    navigation.navigate('Block', { blockId });
  }

  return (
    <Card onPress={open} style={blockId ? styles.alert : undefined}>
      <Row>
        {blockId ? <Icon name="warning" size={14} color="warning" /> : null}
        <Text variant="label" color={blockId ? 'warning' : 'muted'} style={styles.source}>
          {source}
        </Text>
        {isUnread && <Badge tone="accent" icon="ellipse" label={t('news.new')} />}
      </Row>
      <Stack gap="xs">
        <Text variant="row">{title}</Text>
        <Text variant="meta" numberOfLines={blockId ? undefined : 2}>
          {body}
        </Text>
      </Stack>
      {blockId ? (
        <Row gap="xs">
          <Text variant="metaStrong" color="warning">
            {t('news.openBlock')}
          </Text>
          <Icon name="chevron-forward" size={14} color="warning" />
        </Row>
      ) : (
        <Text variant="metaStrong" color="muted">
          {format.moment(item.publishedAt)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  alert: { backgroundColor: tones.warning.fill, borderColor: tones.warning.border },
  source: { flex: 1 },
});
