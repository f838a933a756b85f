import { handlesOf, withGesture } from '../../../src/domain/draftGestures';
import { draftOf, reviewDraft } from '../../../src/domain/fenceDraft';
import { fenceRulesSchema } from '../../../src/domain/records';
import { circle, corners, HOME, polygon } from '../../support/places';

const TRIANGLE = [
  [0, 0],
  [50, 0],
  [0, 50],
];
const review = changes =>
  reviewDraft({ ...draftOf(undefined, 'ft'), ...changes }, 'ft');

test.each(['ft', 'm'])(
  'a new fence in %s starts gentle and needs only a centre',
  units => {
    const draft = draftOf(undefined, units);
    expect(reviewDraft(draft, units)).toMatchObject({
      form: null,
      shapeFault: 'Long-press the map to set the centre',
    });
    expect(reviewDraft({ ...draft, centre: HOME }, units).form).toEqual({
      ...circle(1),
      name: 'Home',
      vibrationIntensity: 1,
      shockIntensity: 1,
    });
  },
);

describe.each(['ft', 'm'])('opening and saving in %s', units => {
  test.each([circle(3, 137), polygon(2, TRIANGLE)])(
    'changes nothing in a $shape',
    rules => {
      const fence = { ...rules, name: 'Orchard' };
      expect(reviewDraft(draftOf(fence, units), units).form).toEqual(fence);
    },
  );
});

test('each field has its own fault, and any one blocks saving', () => {
  expect(review({ centre: HOME, typedRadius: '90' })).toMatchObject({
    form: null,
    outline: null,
    radiusFault: 'Radius must be 100–3,000 ft',
    shapeFault: null,
  });
  expect(review({ centre: HOME, name: ' ' })).toMatchObject({
    form: null,
    outline: { radiusFt: 100 },
    nameFault: 'Name must be 1–40 characters',
  });
});

test('an invalid polygon is drawn but not saved', () => {
  const vertices = corners([
    [0, 0],
    [40, 40],
    [40, 0],
    [0, 40],
  ]);
  expect(review({ shape: 'polygon', vertices })).toMatchObject({
    form: null,
    outline: { vertices },
    shapeFault: 'Edges cross',
  });
});

test('what was entered for the other shape is neither checked nor saved', () => {
  const vertices = corners(TRIANGLE);
  const { form } = review({
    shape: 'polygon',
    vertices,
    centre: HOME,
    typedRadius: '7',
  });
  expect(form).toMatchObject({ shape: 'polygon', vertices });
  expect(form).not.toHaveProperty('centerLat');
});

test('a fence drawn past the antimeridian can be stored', () => {
  const vertices = [
    { lat: -17, lon: 179.999 },
    { lat: -17, lon: 180.001 },
    { lat: -17.001, lon: 180.001 },
  ];
  const stored = changes => fenceRulesSchema.parse(review(changes).form);
  expect(stored({ shape: 'polygon', vertices }).vertices[1].lon).toBeCloseTo(
    -179.999,
    9,
  );
  expect(stored({ centre: vertices[1] }).centerLon).toBeCloseTo(-179.999, 9);
});

describe('gestures', () => {
  const [a, b, c] = corners(TRIANGLE);
  const tap = at => ({ type: 'tap', at });
  const drawn = (shape, gestures) =>
    handlesOf(
      gestures.reduce(withGesture, { ...draftOf(undefined, 'ft'), shape }),
    );

  test('place a circle by a long press or a drag, never by a tap', () => {
    const pressed = [{ type: 'longPress', at: a }, tap(b)];
    expect(drawn('circle', pressed)).toEqual([a]);
    expect(
      drawn('circle', [...pressed, { type: 'handleDropped', index: 0, at: c }]),
    ).toEqual([c]);
  });

  test("add, drag and undo a polygon's corners", () => {
    const dragged = { type: 'handleDropped', index: 0, at: c };
    expect(
      drawn('polygon', [tap(a), tap(b), tap(a), dragged, { type: 'undo' }]),
    ).toEqual([c, b]);
  });

  test('stop one corner past the limit', () => {
    expect(drawn('polygon', Array(40).fill(tap(a)))).toHaveLength(31);
  });
});
