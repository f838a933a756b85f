export type Units = 'ft' | 'm';

const METRES_PER_FOOT = 0.3048;

export const feetToMetres = (feet: number) => feet * METRES_PER_FOOT;
export const metresToFeet = (metres: number) => metres / METRES_PER_FOOT;
export const metresIn = (units: Units, metres: number) =>
  units === 'm' ? metres : metresToFeet(metres);

export const formatNumber = (value: number, decimals = 0) =>
  value.toLocaleString('en-US', { maximumFractionDigits: decimals });

export const formatLength = (metres: number, units: Units) =>
  `${formatNumber(metresIn(units, metres), units === 'm' ? 1 : 0)} ${units}`;

export const formatArea = (squareMetres: number, units: Units) =>
  `${formatNumber(squareMetres * metresIn(units, 1) ** 2)} ${units}²`;
