import { transformFileSync } from '@babel/core';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseConfig } from '../../src/platform/parseConfig';

const EXAMPLE = parseEnv(readFileSync('.env.example', 'utf8'));
const FULL = {
  GOOGLE_MAPS_API_KEY: 'a-Key_1',
  CHINA_TILE_URL: 'https://tiles.example/{z}/{x}/{y}.png',
  CHINA_TILE_DATUM: 'gcj02',
  CHINA_TILE_ATTRIBUTION: '© Example',
  GEOCODER_URL: 'https://places.example/search?format=geojson',
};

test('the example lists every setting, and turns nothing on', () => {
  expect(Object.keys(EXAMPLE).sort()).toEqual(Object.keys(FULL).sort());
  expect(parseConfig(EXAMPLE)).toEqual({
    maps: { hasGoogleKey: false, globalTiles: null, chinaTiles: null },
    geocoderUrl: null,
    faults: [],
  });
});

test('full settings turn everything on', () => {
  expect(parseConfig(FULL)).toEqual({
    maps: {
      hasGoogleKey: true,
      globalTiles: null,
      chinaTiles: {
        url: FULL.CHINA_TILE_URL,
        datum: 'gcj02',
        attribution: '© Example',
      },
    },
    geocoderUrl: FULL.GEOCODER_URL,
    faults: [],
  });
});

test.each([
  ['GOOGLE_MAPS_API_KEY', '<your key>', 'google'],
  ['CHINA_TILE_URL', 'http://tiles.example/{z}/{x}/{y}.png', 'china'],
  ['CHINA_TILE_URL', 'https://tiles.example/{z}/{x}.png', 'china'],
  ['CHINA_TILE_DATUM', undefined, 'china'],
  ['CHINA_TILE_DATUM', 'bd09', 'china'],
  ['CHINA_TILE_ATTRIBUTION', '', 'china'],
  ['GEOCODER_URL', 'places.example', 'search'],
])(
  '%s=%s is named as a fault, and turns off only %s',
  (name, value, service) => {
    const { maps, geocoderUrl, faults } = parseConfig({
      ...FULL,
      [name]: value,
    });
    const services = {
      google: maps.hasGoogleKey,
      china: maps.chinaTiles,
      search: geocoderUrl,
    };
    expect(Object.keys(services).filter(key => !services[key])).toEqual([
      service,
    ]);
    expect(faults).toEqual([expect.stringContaining(`${name} must`)]);
  },
);

test('the bundle takes its settings from the file, which the native builds also read', () => {
  const { GOOGLE_MAPS_API_KEY: key } = require('../../scripts/readEnvFile')();
  const { code } = transformFileSync('src/platform/phoneConfig.ts', {
    compact: true,
  });
  expect(code).toContain(
    `GOOGLE_MAPS_API_KEY:${key ? `"${key}"` : 'undefined'}`,
  );
});
