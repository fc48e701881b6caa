import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type MouseEvent,
  type PointerEvent,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { MapViewProps } from '@/adapters/map';
import { Text } from '@/shared/components';
import { colors } from '@/shared/theme';

import { drawStreets } from './drawStreets';
import { CameraContext } from './PreviewMarker';
import { constrainCamera, fitCamera, getVisibleRegion, type Camera, type Size } from './projection';

const IDLE_DELAY_MS = 120;
const DRAG_THRESHOLD_PIXELS = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

/** Drag to pan; use the wheel or a double click to zoom. */
export function PreviewMapView({
  ref,
  initialRegion,
  accessibilityLabel,
  isInteractive = true,
  bottomInset = 0,
  onRegionChange,
  children,
}: MapViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const dragRef = useRef<{ clientX: number; clientY: number; camera: Camera }>(null);
  const [size, setSize] = useState<Size | null>(null);
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  const [targetRegion, setTargetRegion] = useState(initialRegion);
  // As on a phone, a region leaves out `bottomInset` at both the top and the bottom.
  const regionSize = size && { width: size.width, height: size.height - 2 * bottomInset };
  const camera = movedCamera ?? (regionSize && fitCamera(targetRegion, regionSize));

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => {
      setTargetRegion(region);
      setMovedCamera(null);
    },
  }));

  const drawMap = useEffectEvent(() => {
    if (canvasRef.current && camera && size) drawStreets(canvasRef.current, camera, size);
  });
  const reportRegion = useEffectEvent(() => {
    if (camera && regionSize) onRegionChange?.(getVisibleRegion(camera, regionSize));
  });
  useLayoutEffect(() => drawMap(), [movedCamera, targetRegion, size]);
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [movedCamera, targetRegion, size]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen under another one in the stack has no size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  function handlePointerMove(event: PointerEvent<HTMLDivElement>) {
    const drag = dragRef.current;
    if (!drag || event.buttons === 0) return;
    const [deltaX, deltaY] = [event.clientX - drag.clientX, event.clientY - drag.clientY];
    if (Math.hypot(deltaX, deltaY) < DRAG_THRESHOLD_PIXELS) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    const { x, y, scale } = drag.camera;
    setMovedCamera(constrainCamera({ x: x - deltaX / scale, y: y - deltaY / scale, scale }));
  }

  function zoomAtPointer(event: MouseEvent<HTMLDivElement>, factor: number) {
    if (!camera) return;
    const bounds = event.currentTarget.getBoundingClientRect();
    const { scale } = constrainCamera({ ...camera, scale: camera.scale * factor });
    const shift = 1 / camera.scale - 1 / scale;
    const x = camera.x + (event.clientX - bounds.left - bounds.width / 2) * shift;
    const y = camera.y + (event.clientY - bounds.top - bounds.height / 2) * shift;
    setMovedCamera(constrainCamera({ x, y, scale }));
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.map]} onLayout={handleLayout}>
      <div
        role="group"
        aria-label={accessibilityLabel}
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'clip',
          cursor: 'grab',
          touchAction: 'none',
          userSelect: 'none',
          pointerEvents: isInteractive ? 'auto' : 'none',
        }}
        onPointerDown={({ clientX, clientY }) => {
          dragRef.current = camera && { clientX, clientY, camera };
        }}
        onPointerMove={handlePointerMove}
        onPointerUp={() => {
          dragRef.current = null;
        }}
        onWheel={(event) =>
          zoomAtPointer(event, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL))
        }
        onDoubleClick={(event) => zoomAtPointer(event, 2)}
      >
        <canvas ref={canvasRef} style={{ width: '100%', height: '100%' }} />
        <View style={styles.markerOrigin}>
          <CameraContext value={camera}>{children}</CameraContext>
        </View>
      </div>
      <Text variant="caption" color="secondary" style={[styles.label, { bottom: bottomInset + 4 }]}>
        Preview map
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { backgroundColor: colors.screen },
  markerOrigin: { position: 'absolute', left: '50%', top: '50%' },
  label: { position: 'absolute', left: 16, fontSize: 10, pointerEvents: 'none' },
});
