import type { Coordinates } from '@/types/coordinates';
import type { Machine } from '@/types/machine';

export interface MapCameraTarget {
  center: Coordinates;
  /** A circle of this radius fits the unobscured part of the view. */
  radiusMeters: number;
}

/** The view fills its parent and draws no attribution. */
export interface MachineMapViewProps {
  colorScheme: 'light' | 'dark';
  /** The camera moves whenever the identity of this object changes. */
  cameraTarget: MapCameraTarget;
  /** Heights in dp that other views obscure. */
  contentInsets: { top: number; bottom: number };
  /** Centre of the position marker and of the distance rings. Null hides both. */
  userPosition: Coordinates | null;
  machines: readonly Machine[];
  selectedOsmId: string | null;
  onMarkerPress: (osmId: string) => void;
  onLoadError: () => void;
}
