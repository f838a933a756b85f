import { PixelRatio, Platform } from 'react-native';
import { Circle, Polygon, Polyline } from 'react-native-maps';
import { FENCE_FILL_OPACITY, type Outline } from '../scene';
import { toLatLng, withOpacity } from './conversions';

const STROKE_WIDTH = 2;
/** Android takes a circle's stroke in pixels, and every other stroke in points. */
const CIRCLE_STROKE_WIDTH =
  STROKE_WIDTH * (Platform.OS === 'android' ? PixelRatio.get() : 1);

interface FenceOutlineProps {
  outline: Outline;
  colour: string;
}

export const FenceOutline = ({ outline, colour }: FenceOutlineProps) => {
  const fillColor = withOpacity(colour, FENCE_FILL_OPACITY);
  if (outline.shape === 'circle') {
    return (
      <Circle
        center={toLatLng(outline.centre)}
        radius={outline.radiusM}
        strokeColor={colour}
        strokeWidth={CIRCLE_STROKE_WIDTH}
        fillColor={fillColor}
      />
    );
  }
  const line = {
    coordinates: outline.vertices.map(toLatLng),
    strokeColor: colour,
    strokeWidth: STROKE_WIDTH,
    // A tap inside the shape must reach the map, where it adds a vertex.
    tappable: false,
  };
  if (line.coordinates.length >= 3) {
    return <Polygon {...line} fillColor={fillColor} />;
  }
  return line.coordinates.length === 2 ? <Polyline {...line} /> : null;
};
