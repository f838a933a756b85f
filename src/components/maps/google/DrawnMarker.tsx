import { useEffect, useRef } from 'react';
import { Marker, type MapMarker, type MapMarkerProps } from 'react-native-maps';
import type { LatLon } from '../../../domain/geo/sphere';
import { toLatLng } from './conversions';

const CENTRED = { x: 0.5, y: 0.5 };

interface DrawnMarkerProps extends Omit<MapMarkerProps, 'coordinate'> {
  at: LatLon;
  /** Changes whenever the children look different. */
  look?: string;
}

/** A marker drawn by its children. Android shows a snapshot of them, retaken only on request or a change of size. */
export const DrawnMarker = ({ at, look, ...props }: DrawnMarkerProps) => {
  const marker = useRef<MapMarker>(null);
  useEffect(() => marker.current?.redraw(), [look]);
  return (
    <Marker
      ref={marker}
      coordinate={toLatLng(at)}
      anchor={CENTRED}
      tappable={props.draggable ?? false}
      {...props}
    />
  );
};
