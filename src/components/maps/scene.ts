import type { Ref } from 'react';
import type { LatLon } from '../../domain/geo/sphere';

export type Outline =
  | { shape: 'circle'; centre: LatLon; radiusM: number }
  /** Fewer than three vertices draw as a line. */
  | { shape: 'polygon'; vertices: LatLon[] };

export interface DogMarker {
  at: LatLon;
  headingDeg: number | null;
  accuracyM: number | null;
  /** Plain text, shown under the marker. */
  label: string;
  colour: string;
}

/** Everything drawn on a map. Screens give it in WGS-84; views get it in their tiles' datum. */
export interface Scene {
  fence: { outline: Outline; colour: string } | null;
  dog: DogMarker | null;
  owner: LatLon | null;
  /** Draggable points of the fence being edited. */
  handles: LatLon[];
}

/** Zoom is the web-map kind: at 0 the world is 256 points wide. */
export interface Camera {
  centre: LatLon;
  zoom: number;
}

export interface CameraHandle {
  moveTo(camera: Camera): void;
}

export type MapEvent =
  | { type: 'tap' | 'longPress'; at: LatLon }
  | { type: 'handleDropped'; index: number; at: LatLon }
  /** After every move, the owner's or the app's. */
  | { type: 'cameraMoved'; camera: Camera }
  /** Whether a background is showing; false leaves the grid. */
  | { type: 'tiles'; areShown: boolean };

/** What the Google and the Leaflet view have in common. They convert nothing and hold no rule. */
export interface SceneViewProps {
  ref: Ref<CameraHandle>;
  scene: Scene;
  initialCamera: Camera;
  onEvent: (event: MapEvent) => void;
}

export interface GoogleViewProps extends SceneViewProps {
  /** Google's road layer is GCJ-02 in mainland China; its satellite layer is not. */
  isSatellite: boolean;
  /** It cannot load, or did not in time: the grid takes over. */
  onUnavailable: () => void;
}

export interface PageHandle {
  /** Arrives in the page as a `message` event on `window` whose data is this text. */
  post(text: string): void;
}

/** A WebView on the phone, an iframe in the browser. */
export interface PageFrameProps {
  ref: Ref<PageHandle>;
  html: string;
  /** The page calls `window.ReactNativeWebView.postMessage` where that exists, and says when it has (re)loaded. */
  onMessage: (text: string) => void;
}

export const FENCE_FILL_OPACITY = 0.16;
export const ACCURACY_FILL_OPACITY = 0.12;
export const OWNER_COLOUR = '#2563EB';
export const MARKER_RING_COLOUR = '#FFFFFF';
