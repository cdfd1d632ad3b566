import { getOffset, offsetPosition } from '@porchlight/common/location';
import IconButton from '@porchlight/mobile/src/components/IconButton.js';
import Typography from '@porchlight/mobile/src/components/Typography.js';
import { usePalette } from '@porchlight/mobile/src/hooks/useAppearance.js';
import { RADII, SPACING } from '@porchlight/mobile/src/theme/index.js';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const TAP_TOLERANCE_PX = 5;
const MAXIMUM_CELL_PX = 90;
const SPAN_RANGE_M = [60, 20_000_000];

/** Returns the greatest of 1, 2 and 5 times a power of ten that is at most lengthM. */
function roundLength(lengthM) {
  const magnitude = 10 ** Math.floor(Math.log10(lengthM));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= lengthM) ?? 1);
}

/** The viewport is an offset from `camera`, and resets when that is a new object. */
function useViewport(camera) {
  const initialViewport = { camera, eastM: 0, northM: 0, spanM: camera.spanM };
  const [storedViewport, setViewport] = useState(initialViewport);
  const viewport = storedViewport.camera === camera ? storedViewport : initialViewport;
  return [viewport, (changes) => setViewport({ ...viewport, ...changes })];
}

function MapSurface({ width, height, label, camera, markers, circles, onPressPosition, onSpanChange }) {
  const palette = usePalette();
  const [viewport, updateViewport] = useViewport(camera);
  const dragRef = useRef(null);
  const metersPerPixel = viewport.spanM / Math.min(width, height);
  const cellM = roundLength(MAXIMUM_CELL_PX * metersPerPixel);
  const cellPx = cellM / metersPerPixel;
  const originX = width / 2 - viewport.eastM / metersPerPixel;
  const originY = height / 2 + viewport.northM / metersPerPixel;

  function getPositionStyle(position) {
    const { eastM, northM } = getOffset(camera, position);
    const [left, top] = [originX + eastM / metersPerPixel, originY - northM / metersPerPixel];
    return { position: 'absolute', left, top, transform: 'translate(-50%, -50%)', display: 'flex' };
  }

  function scaleSpan(ratio) {
    const spanM = Math.max(SPAN_RANGE_M[0], Math.min(SPAN_RANGE_M[1], viewport.spanM * ratio));
    updateViewport({ spanM });
    onSpanChange?.((spanM * height) / Math.min(width, height));
  }

  function handlePointerDown({ currentTarget, target, pointerId, clientX, clientY }) {
    currentTarget.setPointerCapture(pointerId);
    const markerId = target.closest('[data-marker-id]')?.dataset.markerId;
    dragRef.current = { clientX, clientY, viewport, markerId, hasMoved: false };
  }

  function handlePointerMove({ clientX, clientY }) {
    const drag = dragRef.current;
    if (!drag) return;
    const [deltaX, deltaY] = [clientX - drag.clientX, clientY - drag.clientY];
    drag.hasMoved ||= Math.hypot(deltaX, deltaY) > TAP_TOLERANCE_PX;
    if (!drag.hasMoved) return;
    updateViewport({
      eastM: drag.viewport.eastM - deltaX * metersPerPixel,
      northM: drag.viewport.northM + deltaY * metersPerPixel,
    });
  }

  function handlePointerUp({ currentTarget, clientX, clientY }) {
    if (dragRef.current?.hasMoved !== false) return;
    markers.find(({ id }) => id === dragRef.current.markerId)?.onPress?.();
    const { left, top } = currentTarget.getBoundingClientRect();
    const eastM = (clientX - left - originX) * metersPerPixel;
    const northM = (originY - clientY + top) * metersPerPixel;
    onPressPosition?.(offsetPosition(camera, { eastM, northM }));
  }

  return (
    <>
      <div
        role="group"
        aria-label={label}
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
        onPointerUp={handlePointerUp}
        onLostPointerCapture={() => (dragRef.current = null)}
        onWheel={({ deltaY }) => scaleSpan(2 ** (deltaY / 400))}
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'clip',
          touchAction: 'none',
          userSelect: 'none',
          cursor: onPressPosition ? 'crosshair' : 'grab',
          backgroundColor: palette.recessed,
          backgroundImage: [90, 180]
            .map((angle) => `linear-gradient(${angle}deg, ${palette.divider} 1px, transparent 1px)`)
            .join(),
          backgroundSize: `${cellPx}px ${cellPx}px`,
          backgroundPosition: `${originX}px ${originY}px`,
        }}
      >
        {circles.map((circle) => (
          <div
            key={circle.id}
            style={{
              ...getPositionStyle(circle),
              width: (2 * circle.radiusM) / metersPerPixel,
              aspectRatio: 1,
              borderRadius: '50%',
              border: `2px solid ${palette.accent}`,
              backgroundColor: palette.accentTint,
            }}
          />
        ))}
        {markers.map((marker) => (
          <div
            key={marker.id}
            data-marker-id={marker.id}
            role="img"
            aria-label={marker.label}
            style={{ ...getPositionStyle(marker), width: 'max-content' }}
          >
            {marker.content}
          </div>
        ))}
      </div>
      <View aria-hidden style={styles.scale}>
        <Typography variant="badge" tone="muted" maxScale={1.15}>
          {cellM >= 1000 ? `${cellM / 1000} km` : `${cellM} m`}
        </Typography>
        <View style={[styles.scaleBar, { width: cellPx, borderColor: palette.muted }]} />
      </View>
      <View style={[styles.zoomButtons, { backgroundColor: palette.card, borderColor: palette.border }]}>
        <IconButton iconName="remove" label="Zoom out" onPress={() => scaleSpan(2)} />
        <IconButton iconName="add" label="Zoom in" onPress={() => scaleSpan(0.5)} />
      </View>
    </>
  );
}

/** Takes the props of NativeMapView, and draws a grid in place of tiles. */
export default function BrowserMapView(props) {
  const [size, setSize] = useState(null);
  const handleLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size && <MapSurface width={size.width} height={size.height} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: SPACING.md, bottom: SPACING.md, pointerEvents: 'none' },
  scaleBar: { height: 6, borderWidth: 2, borderTopWidth: 0 },
  zoomButtons: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
