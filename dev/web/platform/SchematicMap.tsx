import { Feather } from '@react-native-vector-icons/feather/static';
import { type ReactElement, useState } from 'react';
import type { Coordinates, CourierMapProps } from '@/platform/types';
import { computeOffsetMeters } from './projection';
import styles from './SchematicMap.module.css';

const METERS_PER_PIXEL = 4;
const RECENTER_DISTANCE_PIXELS = 90;
const GRID_ANGLE_DEGREES = 20;

function projectToPixels(origin: Coordinates, position: Coordinates): DOMPoint {
  const { east, north } = computeOffsetMeters(origin, position);
  return new DOMPoint(east / METERS_PER_PIXEL, -north / METERS_PER_PIXEL);
}

/** A street grid, north up, that pans when the marker nears the edge. */
export function SchematicMap({
  position,
  isApproximate,
}: CourierMapProps): ReactElement {
  const [gridOrigin] = useState(position);
  const [center, setCenter] = useState(position);

  const markerOffset = projectToPixels(center, position);
  if (Math.hypot(markerOffset.x, markerOffset.y) > RECENTER_DISTANCE_PIXELS) {
    setCenter(position);
  }
  // backgroundPosition is relative to the rotated axes of the grid.
  const gridOffset = new DOMMatrix()
    .rotate(-GRID_ANGLE_DEGREES)
    .transformPoint(projectToPixels(center, gridOrigin));

  return (
    <div className={styles.map}>
      <div
        className={styles.grid}
        style={{
          rotate: `${GRID_ANGLE_DEGREES}deg`,
          backgroundPosition: `${gridOffset.x}px ${gridOffset.y}px`,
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
