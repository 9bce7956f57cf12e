import { Feather } from '@react-native-vector-icons/feather/static';
import { type ReactElement, useState } from 'react';
import type { CourierMapProps } from '@/platform/types';
import styles from './SchematicMap.module.css';
import { BLOCK_METERS, GRID_ANGLE_DEGREES, toGridPoint } from './streetGrid';

const METERS_PER_PIXEL = 2;
const RECENTER_DISTANCE_PIXELS = 60;
const BLOCK_WIDTH_PIXELS = BLOCK_METERS.x / METERS_PER_PIXEL;
const BLOCK_HEIGHT_PIXELS = BLOCK_METERS.y / METERS_PER_PIXEL;
const GRID_TO_PIXELS = new DOMMatrix()
  .rotate(GRID_ANGLE_DEGREES)
  .scale(BLOCK_WIDTH_PIXELS, BLOCK_HEIGHT_PIXELS);

/** A street grid, north up, that pans when the marker nears the edge. */
export function SchematicMap({
  position,
  isApproximate,
}: CourierMapProps): ReactElement {
  const point = toGridPoint(position);
  const [center, setCenter] = useState(point);

  const markerOffset = GRID_TO_PIXELS.transformPoint({
    x: point.x - center.x,
    y: point.y - center.y,
  });
  if (Math.hypot(markerOffset.x, markerOffset.y) > RECENTER_DISTANCE_PIXELS) {
    setCenter(point);
  }

  return (
    <div className={styles.map}>
      <div
        className={styles.grid}
        style={{
          rotate: `${GRID_ANGLE_DEGREES}deg`,
          backgroundSize: `${BLOCK_WIDTH_PIXELS}px ${BLOCK_HEIGHT_PIXELS}px`,
          backgroundPosition: `calc(50% - ${center.x * BLOCK_WIDTH_PIXELS}px) calc(50% - ${center.y * BLOCK_HEIGHT_PIXELS}px)`,
        }}
      />
      <div
        role="img"
        aria-label="Courier location"
        className={styles.halo}
        data-approximate={isApproximate}
        style={{ translate: `${markerOffset.x}px ${markerOffset.y}px` }}>
        <div className={styles.marker}>
          <Feather name="truck" size={20} color="white" aria-hidden />
        </div>
      </div>
    </div>
  );
}
