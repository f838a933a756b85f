import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { playScenario } from '../../harness/playScenario';
import { parseScenarios } from '../../harness/scenario';
import { circle, HOME, place, polygon } from '../support/places';

const ROOT = join(__dirname, '../..');
const page = readFileSync(join(ROOT, 'docs/replay.md'), 'utf8');
const [exampleFile, exampleOutput, exampleFault] = [
  ...page.matchAll(/```(?:json|text)\n([^`]+)```/g),
].map(([, block]) => block);

const scenarioOf = (...steps) => ({ fence: circle(2), steps, until: 30 });

describe('npm run replay', () => {
  let folder;
  beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'dog fence '));
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  /** Runs it from another folder, where the file is. */
  function replay(contents, args = 'escape.json') {
    writeFileSync(join(folder, 'escape.json'), contents);
    const { status, stdout, stderr } = spawnSync(
      `npm run -s --prefix "${ROOT}" replay -- ${args}`,
      { cwd: folder, shell: true, encoding: 'utf8' },
    );
    return { status, stdout, stderr };
  }
  const withStep = step =>
    JSON.stringify([scenarioOf(), scenarioOf({ at: 1, ...step })]);

  test("plays the manual's example, also as Notepad saves it", () => {
    const { status, stdout, stderr } = replay(
      `\ufeff${exampleFile.replaceAll('\n', '\r\n')}`,
    );
    expect([status, stderr]).toEqual([0, '']);
    expect(JSON.parse(stdout)).toEqual(JSON.parse(exampleOutput));
  });

  test.each([
    [
      'a misspelt field',
      exampleFile.replace('accuracyM', 'accuracy'),
      undefined,
      exampleFault.trim(),
    ],
    [
      'a misspelt edit',
      withStep({ do: 'editFence', changes: { radius: 200 } }),
      undefined,
      /scenario 2, step 1\b.*"radius"/,
    ],

    ['broken JSON', '[\n{"fence":\n,}\n]', undefined, /^escape\.json: .*JSON/],
    ['UTF-16', Buffer.from('\ufeff[]', 'utf16le'), undefined, /utf-8/],
    ['a missing file', '[]', 'absent.json', /^absent\.json: .*no such file/],
    ['two files', '[]', 'escape.json escape.json', /^usage/],
  ])('refuses %s in one line', (_, contents, args, message) => {
    const { status, stdout, stderr } = replay(contents, args);
    expect([status, stdout]).toEqual([2, '']);
    expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(message)]);
  });
});

test.each([
  [{}, 'the file must hold an array of scenarios'],
  [[{ ...scenarioOf(), until: -1 }], 'scenario 1, until:'],
  [[{ ...scenarioOf(), fence: circle(2, 99) }], 'scenario 1, fence.radiusFt:'],
  [
    [
      {
        ...scenarioOf(),
        fence: polygon(1, [
          [0, 0],
          [30, 30],
          [30, 0],
          [0, 30],
        ]),
      },
    ],
    'scenario 1, fence: Edges cross',
  ],
  [
    [scenarioOf({ at: 0, do: 'arm' }, { at: 1, do: 'bark' })],
    'scenario 1, step 2, do:',
  ],
  [[scenarioOf({ at: '1', do: 'arm' })], 'scenario 1, step 1, at:'],
  [[scenarioOf({ at: 1, do: 'fix', lat: 1 })], 'scenario 1, step 1, lon:'],
  [
    [scenarioOf({ at: 1, do: 'repeat' })],
    'scenario 1, step 1: the collar has not sent',
  ],
  [
    [scenarioOf({ at: 1, do: 'editFence', changes: { alarmLevel: 4 } })],
    'scenario 1, step 1, changes.alarmLevel:',
  ],
])('the fault in bad file %# is placed', (json, message) => {
  expect(() => parseScenarios(json)).toThrow(message);
});

describe('in an alarm that starts at 2 s, the step', () => {
  const away = at => ({ at, do: 'fix', ...place(0, 70) });
  const escape = [
    { at: 0, do: 'fix', ...HOME },
    { at: 0, do: 'arm' },
    away(1),
    away(2),
  ];
  const ended = endReason => ({ alarms: [{ seconds: 1, endReason }] });
  const feltAt = (...times) => ({ felt: times.map(at => ({ at })) });
  const noShock = { felt: [{ shock: 3 }, { shock: 0 }] };

  test.each(
    [
      [[{ do: 'stop' }], ended('user_stopped')],
      [[{ do: 'disarm' }], ended('user_stopped')],
      [[{ do: 'editFence', changes: { radiusFt: 900 } }], { chip: 'Inside' }],
      [[{ do: 'reboot' }], ended('disconnected')],
      [[{ do: 'leaveRange' }], { chip: 'Disconnected' }],
      [[{ do: 'leaveRange' }, { do: 'enterRange' }], { chip: 'Outside' }, 14],
      [[{ do: 'sleep' }], { chip: 'Collar asleep' }],
      [[{ do: 'sleep' }, { do: 'wake' }], { chip: 'Alarm running 02:54' }],
      [[away(5), { at: 6, do: 'noPosition' }], noShock],
      [[{ at: 6, do: 'repeat', back: 1 }], noShock],
      [[{ do: 'freeze', seconds: 4.5 }], feltAt(2, 7.5)],
      [[{ do: 'shiftClock', seconds: 7200 }], feltAt(2, 7)],
      [
        [
          { do: 'acks', on: false },
          { do: 'send', kind: 'shock', intensity: 1 },
        ],
        { commands: [{ acked: false }] },
      ],
      [
        [{ at: 4, do: 'send', kind: 'shock' }],
        { ...feltAt(2, 7), commands: [] },
      ],
      [[{ at: 9, do: 'send', kind: 'light' }], { commands: [] }],
    ].map(([steps, result, until = 8]) => ({ steps, result, until })),
  )(
    '$steps.0.do, case $#, has its effect',
    async ({ steps, result, until }) => {
      const [scenario] = parseScenarios([
        {
          fence: circle(3),
          steps: [...escape, ...steps.map(step => ({ at: 3, ...step }))],
          until,
        },
      ]);
      expect(await playScenario(scenario)).toMatchObject(result);
    },
  );
});
