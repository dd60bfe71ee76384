import type { PointOfInterest } from '@university-staff/core/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Fact, Notice, Sheet, Stack } from '@/ui';
import { openDirections } from './directions';

export function PlaceSheet({ place, onClose }: { place: PointOfInterest; onClose: () => void }) {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  return (
    <Sheet visible title={place.name} message={t(`map.type.${place.type}`)} onClose={onClose}>
      <Stack gap="card">
        <Fact icon="map-outline">{place.campus}</Fact>
        {place.addressText ? <Fact icon="location-outline">{place.addressText}</Fact> : null}
        <Fact icon="compass-outline">{`${place.lat}, ${place.lng}`}</Fact>
        {failed && <Notice tone="danger" message={t('map.noMapsApp')} />}
        <Button
          icon="navigate-outline"
          label={t('map.directions')}
          onPress={() => void openDirections(place).catch(() => setFailed(true))}
        />
      </Stack>
    </Sheet>
  );
}
