export interface Place {
  lat: number;
  lon: number;
  label: string;
}

export interface Geocoder {
  /** Rejects when offline, timed out, refused or answered with something else. */
  search(text: string): Promise<Place[]>;
}
