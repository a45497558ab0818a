import type { Coordinates } from '@luumo/contract/towns';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

const SPAN_DEGREES = 0.08;

/** Import this lazily, and only when `canEmbedMap()` is true. */
export function PointMap({ lat, lng }: Coordinates): ReactElement {
  const coordinate = { latitude: lat, longitude: lng };
  return (
    <MapView
      liteMode
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
      region={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
    >
      <Marker coordinate={coordinate} />
    </MapView>
  );
}
