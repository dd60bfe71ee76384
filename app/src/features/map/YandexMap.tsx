import type { PointOfInterest } from '@university-staff/core/map';
import Constants from 'expo-constants';
import { useForegroundPermissions } from 'expo-location';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, TurboModuleRegistry, View } from 'react-native';
import { ignoreFailure } from '@/platform/storage';
import { IconButton, space, surface, useKeyboardOpen } from '@/ui';
import pin from '../../../assets/pin.png';
import type { Library, YamapRef } from './yamapTypes';

interface Props {
  places: PointOfInterest[];
  /** Those that pass the filter and the search. */
  shown: PointOfInterest[];
  onSelect: (id: string) => void;
}

/** The pin's file has three pixels to a point, and the map draws it pixel for pixel. */
const PIN_SCALE = PixelRatio.get() / 3;

const pointOf = ({ lat, lng }: PointOfInterest) => ({ lat, lon: lng });

async function start(key: string) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const library: Library = require('react-native-yamap-plus');
  await library.YamapInstance.init(key);
  return library;
}

// MapKit takes its key once in a process, and before its first view.
let started: Promise<Library> | undefined;

function startOnce() {
  const key: unknown = Constants.expoConfig?.extra?.mapKey;
  // The library throws at import without its native module, as in Expo Go.
  if (typeof key !== 'string' || !key || !TurboModuleRegistry.get('RTNYamapModule')) return undefined;
  started ??= start(key);
  return started;
}

/** The only file that knows Yandex. It draws nothing where the map cannot start. */
export function YandexMap(props: Props) {
  const [library, setLibrary] = useState<Library>();
  useEffect(() => {
    startOnce()?.then(setLibrary, ignoreFailure);
  }, []);
  return library ? <Canvas {...props} library={library} /> : null;
}

function Canvas({ library: { Yamap, Marker }, places, shown, onSelect }: Props & { library: Library }) {
  const { t } = useTranslation();
  const map = useRef<YamapRef>(null);
  const [isLoaded, setLoaded] = useState(false);
  const [permission, askPermission] = useForegroundPermissions();
  const isSearching = useKeyboardOpen();
  const [first] = places;

  useEffect(() => {
    if (isLoaded) map.current?.fitMarkers(shown.map(pointOf));
  }, [isLoaded, shown]);

  return (
    <View style={[styles.frame, isSearching && styles.hidden]}>
      <Yamap
        ref={map}
        aria-hidden
        initialRegion={first && { ...pointOf(first), zoom: 15 }}
        showUserPosition={permission?.granted === true}
        onMapLoaded={() => setLoaded(true)}
        style={StyleSheet.absoluteFill}
      >
        {/* Pins are hidden and not removed: on iOS the library's recycled marker loses its image. */}
        {places.map((place) => (
          <Marker
            key={place.id}
            point={pointOf(place)}
            source={pin}
            scale={PIN_SCALE}
            visible={shown.includes(place)}
            handled
            onPress={() => onSelect(place.id)}
          />
        ))}
      </Yamap>
      {permission && !permission.granted && permission.canAskAgain && (
        <IconButton
          icon="locate-outline"
          variant="light"
          label={t('map.showMyLocation')}
          onPress={() => void askPermission().catch(ignoreFailure)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...surface, height: '38%', alignItems: 'flex-end', padding: space.sm, overflow: 'hidden' },
  // Beside the keyboard, a small phone would have room for one result.
  hidden: { display: 'none' },
});
