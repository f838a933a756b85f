import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { parse } from 'papaparse';
import { historyCsv, newestFirst } from '../../src/domain/history';

const NOON = Date.UTC(2027, 6, 1, 12);
const HEADER = 'time,type,collar,fence,level,intensity,duration_s,outcome';

const alarm = (changes = {}) => ({
  id: 'a',
  collarId: 'c',
  fenceId: 'f',
  level: 2,
  startedAt: NOON,
  endedAt: NOON + 12_500,
  endReason: 'returned',
  ...changes,
});
const command = (changes = {}) => ({
  id: 'k',
  collarId: 'c',
  kind: 'shock',
  intensity: 4,
  sentAt: NOON,
  acked: true,
  ...changes,
});
const csvOf = (entries, name = 'Yard', nickname = 'Rex') =>
  historyCsv(entries, [{ id: 'c', nickname }], [{ id: 'f', name }]);
const rowsOf = csv => parse(csv, { header: true }).data;

test('it starts with the mark that makes Excel read UTF-8', () => {
  const bytes = Buffer.from(csvOf([alarm()], '后院', '旺财'));
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.toString()).toContain(',旺财,后院,');
});

test('an empty history is the header alone', () => {
  expect(csvOf([]).trim()).toBe(HEADER);
});

test('each kind of entry fills its own columns', () => {
  const lines = csvOf([
    alarm(),
    alarm({ endedAt: null, endReason: null, fenceId: 'deleted' }),
    command(),
    command({ kind: 'light', intensity: null, acked: false }),
  ]).split('\r\n');
  expect(lines.slice(1).map(line => line.replace(/^[^,]+,/, ''))).toEqual([
    'alarm,Rex,Yard,2,,12.5,returned',
    'alarm,Rex,,2,,,running',
    'shock,Rex,,,4,,acknowledged',
    'light,Rex,,,,,not_acknowledged',
  ]);
});

test.each(['=1+1', '+44 yard', '-2+3', '@SUM(A1)', '=1+1\nYard'])(
  'a name such as %j stays text',
  name => {
    expect(rowsOf(csvOf([alarm()], name, name))).toMatchObject([
      { fence: `'${name}`, collar: `'${name}` },
    ]);
  },
);

test('commas and quotes in a name survive', () => {
  const name = 'Nan\'s "big" field, north';
  expect(rowsOf(csvOf([alarm()], name))).toMatchObject([{ fence: name }]);
});

// A process reads its time zone once, and Jest's sandbox cannot change it.
test.each([
  ['Asia/Kathmandu', '2027-07-01T17:45:00+05:45'],
  ['America/Denver', '2027-07-01T06:00:00-06:00'],
])('times in %s are ISO 8601 with their offset', (TZ, time) => {
  const script = `console.log(require('./src/domain/history.ts').historyCsv(${JSON.stringify(
    [command()],
  )}, [], []))`;
  const csv = execFileSync(process.execPath, ['-r', 'tsx/cjs', '-e', script], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, TZ },
    encoding: 'utf8',
  });
  expect(rowsOf(csv)[0].time).toBe(time);
});

test('alarms and commands are merged newest first, the later logged winning a tie', () => {
  const entries = newestFirst(
    [alarm({ id: '1', startedAt: 10 }), alarm({ id: '4', startedAt: 30 })],
    [command({ id: '2', sentAt: 20 }), command({ id: '3', sentAt: 20 })],
  );
  expect(entries.map(({ id }) => id)).toEqual(['4', '3', '2', '1']);
});
