// react-native-yamap-plus ships raw TypeScript that fails our type check, so it is never imported for types.
// These are the parts of its 5.5.0 source that YandexMap.tsx uses.
import type { ComponentType, Ref } from 'react';
import type { ImageSourcePropType, ViewProps } from 'react-native';

interface Point {
  lat: number;
  lon: number;
}

export interface YamapRef {
  fitMarkers(points: Point[]): void;
}

export interface Library {
  YamapInstance: { init(apiKey: string): Promise<void> };

  Yamap: ComponentType<
    ViewProps & {
      ref?: Ref<YamapRef>;
      initialRegion?: Point & { zoom?: number };
      showUserPosition?: boolean;
      onMapLoaded?: () => void;
    }
  >;

  Marker: ComponentType<{
    point: Point;
    source?: ImageSourcePropType;
    scale?: number;
    visible?: boolean;
    handled?: boolean;
    onPress?: () => void;
  }>;
}
