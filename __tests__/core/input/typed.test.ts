import {
  parseName,
  parseRadius,
  radiusText,
} from '../../../src/domain/typedInput';

const NOT_A_NUMBER = 'Type the radius as a number, such as 150';

describe('a radius', () => {
  test.each([
    ['100', 'ft', 100],
    ['3000', 'ft', 3000],
    ['3,000', 'ft', 3000],
    ['1 250', 'ft', 1250],
    ['1\u202f250', 'ft', 1250],
    ["1'250", 'ft', 1250],
    ['1,250.4', 'ft', 1250],
    ['\t150 \n', 'ft', 150],
    ['0150', 'ft', 150],
    ['150.', 'ft', 150],
    ['150,6', 'ft', 151],
    ['１，２００', 'ft', 1200],
    ['٢٥٠', 'ft', 250],
    ['۲۹۰', 'ft', 290],
    ['200 FT', 'ft', 200],
    ['200英尺', 'm', 200],
    ['200 feet', 'm', 200],
    ['100 m', 'ft', 328],
    ['100 metres', 'ft', 328],
    ['１００ｍ', 'ft', 328],
    ['100米', 'ft', 328],
    ['30.48', 'm', 100],
    ['30,5', 'm', 100],
    ['45。72', 'm', 150],
    ['٤٥٫٧٢', 'm', 150],
    ['914.4', 'm', 3000],
  ])('typed as %j in %s is %d ft', (typed, units, value) => {
    expect(parseRadius(typed, units)).toEqual({ value });
  });

  test.each([
    '',
    ' ',
    '0',
    '90',
    '99.9',
    '3000.1',
    '3,500',
    '-150',
    '1,50',
    '150,000',
    '9'.repeat(400),
  ])('of %j ft is out of range', typed => {
    expect(parseRadius(typed, 'ft')).toEqual({
      fault: 'Radius must be 100–3,000 ft',
    });
  });

  test.each(['30.47', '914.41', '1,000', '30,500', '99 ft'])(
    'of %j is out of range, said in metres',
    typed => {
      expect(parseRadius(typed, 'm')).toEqual({
        fault: 'Radius must be 30.48–914.4 m',
      });
    },
  );

  test.each([
    'abc',
    'ft',
    '1e3',
    '0x100',
    'Infinity',
    '15 0',
    '1,2,3',
    '1.500,5',
    '150 yd',
    '150 km',
    '150-200',
    '15O',
    '10²',
    '150½',
  ])('typed as %j is not guessed at', typed =>
    expect(parseRadius(typed, 'ft')).toEqual({ fault: NOT_A_NUMBER }),
  );

  test('with a dot that may mark thousands is asked about', () => {
    expect(parseRadius('1.500', 'ft').fault).toBe(
      '1.500 could mean 1.5 or 1500. Type it without the dot.',
    );
  });

  test.each(['ft', 'm'])(
    'shown in %s reads back the same, for every foot',
    units => {
      const radii = Array.from({ length: 2901 }, (_, i) => 100 + i);
      const changed = radii.filter(
        feet => parseRadius(radiusText(feet, units), units).value !== feet,
      );
      expect(changed).toEqual([]);
    },
  );
});

describe('a name', () => {
  test.each([
    ['A', 'A'],
    ['  Back \n\t yard ', 'Back yard'],
    ['\u3000后院\u3000', '后院'],
    ['<img src=x>', '<img src=x>'],
    ['x'.repeat(40), 'x'.repeat(40)],
    ['🐕'.repeat(40), '🐕'.repeat(40)],
  ])('typed as %j is %j', (typed, value) => {
    expect(parseName(typed, 'Name', 40)).toEqual({ value });
  });

  test.each(['', ' \t ', 'x'.repeat(31)])('typed as %j is refused', typed => {
    expect(parseName(typed, 'Nickname', 30)).toEqual({
      fault: 'Nickname must be 1–30 characters',
    });
  });
});
