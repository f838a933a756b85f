import type L from 'leaflet';

const LONG_PRESS_MS = 500;
const SLOP_PX = 10;

/** Leaflet has no long press for a mouse, and its touch one differs by browser. */
export function watchPresses(
  map: L.Map,
  onPress: (type: 'tap' | 'longPress', at: L.LatLng) => void,
) {
  const surface = map.getContainer();
  let down: PointerEvent | null = null;
  let timer = 0;
  let wasLong = false;
  const cancel = () => window.clearTimeout(timer);

  surface.addEventListener('pointerdown', event => {
    cancel();
    down = event;
    wasLong = false;
    const isOnHandle =
      event.target instanceof Element && event.target.closest('.handle');
    if (event.isPrimary && !isOnHandle) {
      timer = window.setTimeout(() => {
        wasLong = true;
        onPress('longPress', map.mouseEventToLatLng(event));
      }, LONG_PRESS_MS);
    }
  });
  surface.addEventListener('pointermove', ({ clientX, clientY }) => {
    if (
      down &&
      Math.hypot(clientX - down.clientX, clientY - down.clientY) > SLOP_PX
    ) {
      cancel();
    }
  });
  surface.addEventListener('pointerup', cancel);
  surface.addEventListener('pointercancel', cancel);
  surface.addEventListener('contextmenu', event => event.preventDefault());
  map.on('click', ({ latlng }) => !wasLong && onPress('tap', latlng));
}
