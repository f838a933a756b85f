import { RADIUS_FT } from './limits';
import {
  feetToMetres,
  formatNumber,
  metresIn,
  metresToFeet,
  type Units,
} from './units';

export type Parsed<Value> =
  | { value: Value; fault?: undefined }
  | { value?: undefined; fault: string };

const LONGEST_NUMBER = 24;
const WITH_UNIT = /^(.*?) ?(?:(ft|feet|英尺)|(m|metres|meters|米))?$/;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
/** Arabic and Persian keypads. Each run of ten starts at a multiple of 16. */
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DECIMAL_MARK = /[。\u066b]/g;
const THOUSANDS = /^[1-9]\d{0,2}([, '’]\d{3})+(\.\d*)?$/;
const DOTTED_THOUSAND = /^[1-9]\.\d{3}$/;
const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

const radiusIn = (units: Units, feet: number) =>
  metresIn(units, feetToMetres(feet));

/** One decimal of a metre is finer than a foot, so the text reads back as the same radius. */
export const radiusText = (radiusFt: number, units: Units) =>
  String(Number(radiusIn(units, radiusFt).toFixed(1)));

const radiusRange = (units: Units) =>
  `${formatNumber(radiusIn(units, RADIUS_FT.min), 2)}–${formatNumber(
    radiusIn(units, RADIUS_FT.max),
    2,
  )} ${units}`;

// Not NFKC throughout, which would read 10² as 102.
const plainText = (typed: string) =>
  typed
    .replace(FULL_WIDTH, character => character.normalize('NFKC'))
    .replace(ARABIC_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .replace(DECIMAL_MARK, '.')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

function parseNumber(text: string): Parsed<number> {
  if (DOTTED_THOUSAND.test(text)) {
    const whole = text.replace('.', '');
    return {
      fault: `${text} could mean ${Number(
        text,
      )} or ${whole}. Type it without the dot.`,
    };
  }
  if (THOUSANDS.test(text)) {
    return { value: Number(text.replace(/[^\d.]/g, '')) };
  }
  return DECIMAL.test(text)
    ? { value: Number(text.replace(',', '.')) }
    : { fault: 'Type the radius as a number, such as 150' };
}

/** Reads a radius as people type it, and answers in whole feet. */
export function parseRadius(typed: string, units: Units): Parsed<number> {
  const outOfRange = { fault: `Radius must be ${radiusRange(units)}` };
  const text = plainText(typed);
  if (text === '' || text.length > LONGEST_NUMBER) {
    return outOfRange;
  }
  const [, digits = '', feetUnit, metresUnit] = WITH_UNIT.exec(text) ?? [];
  const number = parseNumber(digits);
  if (number.fault !== undefined) {
    return number;
  }
  const isMetric = metresUnit || (!feetUnit && units === 'm');
  const feet = Number(
    (isMetric ? metresToFeet(number.value) : number.value).toFixed(6),
  );
  return feet < RADIUS_FT.min || feet > RADIUS_FT.max
    ? outOfRange
    : { value: Math.round(feet) };
}

export function parseName(
  typed: string,
  what: string,
  longest: number,
): Parsed<string> {
  const value = typed.replace(/\s+/g, ' ').trim();
  const length = Array.from(value).length;
  return length >= 1 && length <= longest
    ? { value }
    : { fault: `${what} must be 1–${longest} characters` };
}
