import { getLongitudeScale, METERS_PER_DEGREE } from '@porchlight/common/location';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '../../hooks/useAppearance.js';

const CAMERA_DURATION_MS = 300;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const convertPosition = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function convertCamera(camera) {
  const spanDegrees = camera.spanM / METERS_PER_DEGREE;
  return {
    ...convertPosition(camera),
    latitudeDelta: Math.min(spanDegrees, 2 * (90 - Math.abs(camera.lat))),
    longitudeDelta: Math.min(spanDegrees / getLongitudeScale(camera.lat), 359),
  };
}

/**
 * Fills its parent, and moves whenever `camera` (`{ lat, lng, spanM }`) is a new object. A marker is
 * `{ id, lat, lng, label, content, onPress? }`, drawn centered and above earlier ones; a circle is
 * `{ id, lat, lng, radiusM }`. After each movement, onSpanChange receives the meters visible from south to north.
 */
export default function NativeMapView({ label, camera, markers, circles, onPressPosition, onSpanChange }) {
  const palette = usePalette();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const durationMs = useReducedMotion() ? 0 : CAMERA_DURATION_MS;

  useEffect(() => {
    if (isReady) mapRef.current.animateToRegion(convertCamera(camera), durationMs);
  }, [camera, isReady, durationMs]);

  function handlePress({ nativeEvent: { coordinate } }) {
    onPressPosition?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      initialRegion={convertCamera(camera)}
      userInterfaceStyle={palette.mode}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={({ latitudeDelta }) => onSpanChange?.(latitudeDelta * METERS_PER_DEGREE)}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      onPoiClick={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {circles.map((circle) => (
        <Circle
          key={circle.id}
          center={convertPosition(circle)}
          radius={circle.radiusM}
          strokeWidth={2}
          strokeColor={palette.accent}
          fillColor={palette.accentTint}
        />
      ))}
      {markers.map((marker, index) => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.label}
          coordinate={convertPosition(marker)}
          anchor={CENTER_ANCHOR}
          zIndex={index}
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}
