import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { colors, radii, spacing } from '@/theme';
import type { CourierMapProps } from '../types';
import { buildSettings } from './buildSettings';
import { useAnimatedCoordinate } from './useAnimatedCoordinate';

const INITIAL_ZOOM = 15;
const APPROXIMATE_RADIUS_METERS = 300;
const MOVE_DURATION_MS = 4_000;
const MARKER_SIZE = 44;
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
/** The brand color at 20% opacity. */
const RADIUS_FILL_COLOR = `${colors.brand}33`;

function TruckMarker(): ReactElement {
  return (
    <View collapsable={false} style={styles.markerRing}>
      <View style={styles.marker}>
        <Icon name="truck" color="white" />
      </View>
    </View>
  );
}

function CourierOverlay({
  target,
  isApproximate,
}: {
  target: LatLng;
  isApproximate: boolean;
}): ReactElement {
  const center = useAnimatedCoordinate(target, MOVE_DURATION_MS);
  return (
    <>
      {isApproximate && (
        <Circle
          center={center}
          radius={APPROXIMATE_RADIUS_METERS}
          fillColor={RADIUS_FILL_COLOR}
          strokeColor={RADIUS_FILL_COLOR}
        />
      )}
      <Marker
        accessibilityLabel="Your courier"
        coordinate={center}
        anchor={MARKER_ANCHOR}>
        <TruckMarker />
      </Marker>
    </>
  );
}

function GoogleCourierMap({
  position: { lat, lng },
  isApproximate,
}: CourierMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const center = useMemo(() => ({ latitude: lat, longitude: lng }), [lat, lng]);

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateCamera({ center });
    }
  }, [center, isReady]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={{ center, zoom: INITIAL_ZOOM, heading: 0, pitch: 0 }}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      style={styles.map}>
      <CourierOverlay target={center} isApproximate={isApproximate} />
    </MapView>
  );
}

export function CourierMap(props: CourierMapProps): ReactElement {
  // The Google Maps SDK terminates the app when a map is created without an API key.
  if (buildSettings.hasMapsApiKey) {
    return <GoogleCourierMap {...props} />;
  }
  return (
    <View style={styles.unavailableMap}>
      <TruckMarker />
      <AppText color="textSecondary" align="center">
        The map isn't available right now.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  unavailableMap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.surface,
  },
  markerRing: {
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: RADIUS_FILL_COLOR,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
});
