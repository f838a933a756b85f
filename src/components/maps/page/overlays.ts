import L from 'leaflet';
import { wrapLon, type LatLon } from '../../../domain/geo/sphere';
import {
  ACCURACY_FILL_OPACITY,
  FENCE_FILL_OPACITY,
  MARKER_RING_COLOUR,
  OWNER_COLOUR,
  type DogMarker,
  type Scene,
} from '../scene';

const TARGET_SIZE = 48;

export const toLatLon = ({ lat, lng }: L.LatLng): LatLon => ({
  lat,
  lon: wrapLon(lng),
});

function dotIcon(className: string, colour: string, dog?: DogMarker) {
  const html = L.DomUtil.create('div');
  html.style.setProperty('--colour', colour);
  html.style.setProperty('--ring', MARKER_RING_COLOUR);
  if (dog && dog.headingDeg !== null) {
    const arrow = L.DomUtil.create('div', 'heading', html);
    arrow.style.transform = `rotate(${dog.headingDeg}deg)`;
  }
  L.DomUtil.create('div', 'dot', html);
  if (dog) {
    L.DomUtil.create('div', 'label', html).textContent = dog.label;
  }
  return L.divIcon({ className, html, iconSize: [TARGET_SIZE, TARGET_SIZE] });
}

/** Answers a function that draws a scene, redrawing only the parts that changed. */
export function createOverlays(
  map: L.Map,
  onHandleDropped: (index: number, at: LatLon) => void,
) {
  // Leaflet repeats the world sideways; draw in the copy that is in view.
  function place({ lat, lon }: LatLon) {
    const { lng } = map.getCenter();
    return L.latLng(lat, lng + wrapLon(lon - lng));
  }
  const pin = (at: LatLon, icon: L.DivIcon) =>
    L.marker(place(at), { icon, interactive: false, keyboard: false });

  function part<Value>(draw: (value: Value) => L.Layer[]) {
    const group = L.layerGroup().addTo(map);
    let drawn = '';
    return (value: Value | null) => {
      const key = JSON.stringify([value, Math.round(map.getCenter().lng / 90)]);
      if (key !== drawn) {
        drawn = key;
        group.clearLayers();
        (value ? draw(value) : []).forEach(layer => group.addLayer(layer));
      }
    };
  }

  const drawFence = part<NonNullable<Scene['fence']>>(({ outline, colour }) => {
    const style = {
      className: 'fence',
      color: colour,
      weight: 2,
      fillOpacity: FENCE_FILL_OPACITY,
      interactive: false,
    };
    return [
      outline.shape === 'circle'
        ? L.circle(place(outline.centre), { ...style, radius: outline.radiusM })
        : L.polygon(outline.vertices.map(place), style),
    ];
  });

  const drawOwner = part<LatLon>(at => [
    pin(at, dotIcon('owner', OWNER_COLOUR)),
  ]);

  const drawDog = part<DogMarker>(dog => [
    L.circle(place(dog.at), {
      className: 'accuracy',
      radius: dog.accuracyM ?? 0,
      stroke: false,
      fillColor: dog.colour,
      fillOpacity: ACCURACY_FILL_OPACITY,
      interactive: false,
    }),
    pin(dog.at, dotIcon('dog', dog.colour, dog)).setZIndexOffset(500),
  ]);

  const drawHandles = part<LatLon[]>(handles =>
    handles.map((at, index) => {
      const handle = L.marker(place(at), {
        icon: dotIcon('handle', OWNER_COLOUR),
        draggable: true,
        keyboard: false,
        zIndexOffset: 1000,
      });
      return handle.on('dragend', () =>
        onHandleDropped(index, toLatLon(handle.getLatLng())),
      );
    }),
  );

  return (scene: Scene) => {
    drawFence(scene.fence);
    drawOwner(scene.owner);
    drawDog(scene.dog);
    drawHandles(scene.handles);
  };
}
