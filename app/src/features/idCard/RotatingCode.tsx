import { useIsFocused } from '@react-navigation/native';
import type { IdKey } from '@university-staff/core/auth';
import { SECOND } from '@university-staff/core/calendar';
import { QR_PERIOD, qrPayload } from '@university-staff/core/idCard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useNow } from '@/platform/clock';
import { colors, ProgressBar, radius, space, Stack, Text } from '@/ui';
import { useCardSizes } from './useCardSizes';

export function RotatingCode({ idKey }: { idKey: IdKey }) {
  const { t } = useTranslation();
  const sizes = useCardSizes();
  const payload = qrPayload(idKey, useNow(QR_PERIOD));
  return (
    <>
      <View accessible role="img" aria-label={t('idCard.code')} style={styles.code}>
        <QRCode value={payload} size={sizes.code} color={colors.ink} backgroundColor={colors.page} />
      </View>
      <Countdown />
    </>
  );
}

function Countdown() {
  const { t } = useTranslation();
  // Out of sight, it need not redraw every second.
  const left = QR_PERIOD - (useNow(useIsFocused() ? SECOND : QR_PERIOD) % QR_PERIOD);
  return (
    <Stack gap="sm">
      <ProgressBar value={left / QR_PERIOD} onHero />
      <Text variant="meta" color="heroMuted" centered>
        {t('idCard.newCodeIn', { seconds: left / SECOND })}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The padding is the quiet zone that scanners need.
  code: {
    alignSelf: 'center',
    padding: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
});
