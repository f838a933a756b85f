import type { Place } from '../src/ports/geocoder';
import { lotCentreNear } from './tiles/townPlan';

/** The demo's whole gazetteer. Each place is moved to the middle of a drawn garden. */
export const PLACES = [
  { label: 'Portland, United States', lat: 45.5231, lon: -122.6765 },
  { label: '北京 Beijing, China', lat: 39.9219, lon: 116.4436 },
  { label: '上海 Shanghai, China', lat: 31.2304, lon: 121.4737 },
  { label: 'London, United Kingdom', lat: 51.5072, lon: -0.1276 },
  { label: 'Sydney, Australia', lat: -33.8688, lon: 151.2093 },
].map(({ label, ...place }) => ({ label, ...lotCentreNear(place) })) as [
  Place,
  ...Place[],
];
