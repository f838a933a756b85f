import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { engineFor } from '../../src/domain/geo/china';
import type { Datum } from '../../src/domain/geo/mapEngine';
import type { FlatPoint } from '../../src/domain/geo/sphere';
import {
  BLOCK,
  fromPlan,
  LOT,
  LOTS_PER_BLOCK,
  STREET,
  toPlan,
} from './townPlan';

const WORLD_M = 40_075_016.686;
const WIDEST_DETAILED_M = 2500;
const LAWNS = ['#DDEBCF', '#E4EFD6', '#D7E7C8'];
const ROOFS = ['#D9CFC4', '#CBD2DA', '#E0C9B8', '#D3CCD6'];
const TREES = ['#B4D3A0', '#A7CB95', '#BFD9A8'];

type Between = (low: number, high: number) => number;

const rect = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  more = '',
) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`;
const oneOf = (colours: string[], between: Between) =>
  colours[between(0, colours.length - 1)] ?? '';
const tree = (x: number, y: number, between: Between) =>
  `<circle cx="${x}" cy="${y}" r="${between(4, 7)}" fill="${oneOf(
    TREES,
    between,
  )}"/>`;

/** Drawn with its street on top. */
function drawLot(between: Between) {
  const [left, width, depth] = [
    between(14, 40),
    between(26, 36),
    between(17, 22),
  ];
  return [
    rect(
      0,
      0,
      LOT.width,
      LOT.height,
      oneOf(LAWNS, between),
      'stroke="#C3D6B2" stroke-width=".7"',
    ),
    rect(left + width - 9, 0, 7, 12, '#ECE9E1'),
    rect(left + 1, 11.2, width, depth, '#00000018', 'rx="1"'),
    rect(left, 10, width, depth, oneOf(ROOFS, between), 'rx="1"'),
    rect(left, 10 + depth / 2, width, depth / 2, '#00000010'),
    between(0, 3) === 0
      ? rect(
          between(55, 70),
          between(52, 66),
          15,
          9,
          '#B5DDF0',
          'rx="3" stroke="#F4F4EE" stroke-width="1.5"',
        )
      : '',
    ...[10, 34, 62, 86].map(x =>
      between(0, 3) > 0
        ? tree(x + between(-2, 2), between(76, 88), between)
        : '',
    ),
    tree(between(0, 1) ? 7 : 88, between(14, 58), between),
  ].join('');
}

function drawPark(between: Between) {
  return [
    rect(0, 0, LOT.width, 2 * LOT.height, '#C9E2B5'),
    `<ellipse cx="50" cy="${between(
      60,
      130,
    )}" rx="27" ry="36" fill="#B5DDF0"/>`,
    ...Array.from({ length: 14 }, (_, i) =>
      tree(i % 2 ? between(84, 89) : between(7, 14), 10 + i * 13, between),
    ),
  ].join('');
}

function drawBlock(column: number, row: number) {
  const random = xoroshiro128plus(column * 7919 + row * 104_729);
  random.jump();
  const between: Between = (low, high) => uniformInt(random, low, high);
  const hasPark = between(0, 2) === 0;
  const strips = Array.from({ length: LOTS_PER_BLOCK.across }, (_, i) => {
    const strip =
      hasPark && i === LOTS_PER_BLOCK.across - 1
        ? drawPark(between)
        : `${drawLot(between)}<g transform="matrix(1 0 0 -1 0 ${
            2 * LOT.height
          })">${drawLot(between)}</g>`;
    return `<g transform="translate(${
      STREET + i * LOT.width
    } ${STREET})">${strip}</g>`;
  });
  const pavement = rect(
    STREET - 3,
    STREET - 3,
    BLOCK.width - STREET + 6,
    BLOCK.height - STREET + 6,
    '#E6E4DD',
    'rx="5"',
  );
  return pavement + strips.join('');
}

/** An SVG of the square with this top left corner and side, in plan metres. */
export function drawTown({ x, y }: FlatPoint, side: number) {
  const parts = [
    rect(0, 0, side, side, side > WIDEST_DETAILED_M ? '#E1ECD4' : '#FFFFFF'),
  ];
  if (side <= WIDEST_DETAILED_M) {
    for (
      let column = Math.floor(x / BLOCK.width) - 1;
      column * BLOCK.width < x + side;
      column++
    ) {
      for (
        let row = Math.floor(y / BLOCK.height) - 1;
        row * BLOCK.height < y + side;
        row++
      ) {
        // Relative to the corner, since SVG renderers lose metres at world scale.
        const at = `${column * BLOCK.width - x} ${row * BLOCK.height - y}`;
        parts.push(
          `<g transform="translate(${at})">${drawBlock(column, row)}</g>`,
        );
      }
    }
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 ${side} ${side}">${parts.join(
    '',
  )}</svg>`;
}

/** In GCJ-02 the town is shifted inside mainland China, as real Chinese tiles are. */
export function drawTile(
  datum: Datum,
  zoom: number,
  column: number,
  row: number,
) {
  const side = WORLD_M / 2 ** zoom;
  const shown = fromPlan({
    x: column * side - WORLD_M / 2,
    y: row * side - WORLD_M / 2,
  });
  return drawTown(toPlan(engineFor(datum, shown).toWgs84(shown)), side);
}
