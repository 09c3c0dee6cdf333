import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import { settings } from '../../app.json';
import { AreaPin } from '../components/people/AreaPin';
import { KM_PER_LATITUDE_DEGREE, type AreaMapProps } from '../services/areaMap';
import type { GeoPoint } from '../services/device';
import { useTheme } from '../theme';

/** Both platforms' maps use the Mercator projection, which ends near this latitude. */
const MAX_LATITUDE = 85;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function getRegion({ lat, lon }: GeoPoint, radiusKm: number): Region {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const latitudeDelta = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
  return {
    latitude,
    longitude: lon,
    latitudeDelta,
    longitudeDelta: latitudeDelta / Math.cos((latitude * Math.PI) / 180),
  };
}

function PlatformMap({
  center,
  radiusKm,
  markers,
  selectedId,
  onSelect,
}: AreaMapProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <MapView
      initialRegion={getRegion(center, radiusKm)}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      style={StyleSheet.absoluteFill}
    >
      {markers.map(({ id, position, count, accessibilityLabel }) => (
        <Marker
          key={id}
          coordinate={{ latitude: position.lat, longitude: position.lon }}
          anchor={CENTER_ANCHOR}
          accessibilityLabel={accessibilityLabel}
          onPress={() => onSelect(id)}
        >
          <AreaPin count={count} isSelected={id === selectedId} />
        </Marker>
      ))}
    </MapView>
  );
}

/** Null on Android without a Google Maps key, where the map would crash the app. */
export const AreaMap =
  Platform.OS === 'android' && !settings.android.googleMapsApiKey
    ? null
    : PlatformMap;
