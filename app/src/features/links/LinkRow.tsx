import type { LinkItem } from '@university-staff/core/links';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOnline } from '@/platform/connection';
import { errorMessage } from '@/platform/errorMessage';
import { colors, Icon, Notice, space, Stack, surface, Text, Touchable } from '@/ui';
import { openInBrowser } from './browser';
import { addressOf } from './queries';

const hostOf = (url: string) => url.replace(/^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]*).*$/i, '$1');

export function LinkRow({ link }: { link: LinkItem }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [isOpening, setOpening] = useState(false);
  const [failure, setFailure] = useState<string>();
  const isUnavailable = link.authenticated && !online;

  async function open() {
    setOpening(true);
    setFailure(undefined);
    await openInBrowser(() => addressOf(link)).then(
      (opened) => opened || setFailure(t('links.blocked')),
      (error: unknown) => setFailure(errorMessage(error)),
    );
    setOpening(false);
  }

  const signedInDetail = t(online ? 'links.signedIn' : 'common.needsConnection');
  const color = isUnavailable ? 'muted' : 'ink';
  return (
    <>
      <Touchable
        disabled={isUnavailable || isOpening}
        aria-busy={isOpening}
        onPress={open}
        style={[styles.row, isUnavailable && styles.unavailable]}
      >
        <Icon name={link.authenticated ? 'key-outline' : 'globe-outline'} size={22} color={color} />
        <Stack grow>
          <Text variant="strong" color={color}>
            {link.title}
          </Text>
          <Text
            variant="meta"
            color={link.authenticated && online ? 'accentText' : 'muted'}
            numberOfLines={link.authenticated ? undefined : 1}
          >
            {link.authenticated ? signedInDetail : hostOf(link.url)}
          </Text>
        </Stack>
        {isOpening ? (
          <ActivityIndicator aria-hidden color={colors.ink} />
        ) : (
          <Icon name={isUnavailable ? 'cloud-offline-outline' : 'open-outline'} size={18} color="muted" />
        )}
      </Touchable>
      {failure && !isUnavailable ? (
        <Notice tone="danger" message={failure} action={{ label: t('common.retry'), onPress: open }} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    ...surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
  },
  unavailable: { backgroundColor: colors.page },
});
