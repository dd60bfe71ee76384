import type { Staff } from '@university-staff/core/auth';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/platform/connection';
import { useFormat } from '@/platform/format';
import { Avatar, type ColorName, Row, Stack, Text } from '@/ui';

const PHOTO_SIZE = 80;

export function Holder({ staff, isValid }: { staff: Staff; isValid: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  return (
    <>
      <Text variant="label" color="accent">
        {t(`common.role.${staff.role}`)}
      </Text>
      <Row gap="card">
        {/* The key gives a photo that failed another try when the connection returns. */}
        <Photo key={`${staff.photoUrl} ${online}`} staff={staff} />
        <Stack grow gap="xs">
          <Text variant="heading" color="onHero" role="heading" aria-level={2}>
            {staff.name}
          </Text>
          <Text variant="meta" color="heroMuted">
            {staff.unit}
          </Text>
        </Stack>
      </Row>
      <Row spread wrap>
        <Field label={t('idCard.staffNumber')} value={staff.staffNumber} color="onHero" />
        <Field
          label={t('idCard.validUntil')}
          value={format.day(staff.cardValidUntil, 'full')}
          color={isValid ? 'onHero' : 'heroWarning'}
        />
      </Row>
    </>
  );
}

/** The initials lie under the photo, so they show while it loads and if it never does. */
function Photo({ staff: { name, photoUrl } }: { staff: Staff }) {
  const [failed, setFailed] = useState(false);
  return (
    <View aria-hidden>
      <Avatar name={name} size={PHOTO_SIZE} onHero />
      {photoUrl && !failed ? (
        <Image
          source={photoUrl}
          accessibilityLabel=""
          cachePolicy="disk"
          onError={() => setFailed(true)}
          style={styles.photo}
        />
      ) : null}
    </View>
  );
}

function Field({ label, value, color }: { label: string; value: string; color: ColorName }) {
  return (
    <Stack>
      <Text variant="label" color="heroMuted">
        {label}
      </Text>
      <Text variant="row" color={color}>
        {value}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: PHOTO_SIZE / 2 },
});
