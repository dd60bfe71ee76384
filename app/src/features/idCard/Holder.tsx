import type { Staff } from '@university-staff/core/auth';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/platform/connection';
import { Avatar, Row, Stack, Text } from '@/ui';
import { useCardSizes } from './useCardSizes';

/** Who a member of staff is, for the top of a black card. */
export function Holder({ staff }: { staff: Staff }) {
  const { t } = useTranslation();
  const online = useOnline();
  const sizes = useCardSizes();
  return (
    <>
      <Text variant="label" color="accent">
        {t(`common.role.${staff.role}`)}
      </Text>
      <Row gap="card">
        {/* The key gives a photo that failed another try when the connection returns. */}
        <Photo key={`${staff.photoUrl} ${online}`} staff={staff} size={sizes.photo} />
        <Stack grow gap="xs">
          <Text variant={sizes.largeText} color="onHero" role="heading" aria-level={2}>
            {staff.name}
          </Text>
          <Text variant="meta" color="heroMuted">
            {staff.unit}
          </Text>
        </Stack>
      </Row>
    </>
  );
}

/** The initials lie under the photo, so they show while it loads and if it never does. */
function Photo({ staff: { name, photoUrl }, size }: { staff: Staff; size: number }) {
  const [failed, setFailed] = useState(false);
  return (
    <View aria-hidden>
      <Avatar name={name} size={size} onHero />
      {photoUrl && !failed ? (
        <Image
          source={photoUrl}
          accessibilityLabel=""
          cachePolicy="disk"
          onError={() => setFailed(true)}
          style={[StyleSheet.absoluteFill, { borderRadius: size / 2 }]}
        />
      ) : null}
    </View>
  );
}
