import { EVENTS, type Counts } from './counts';
import { DOG_ACTS, FAULTS, kindsOf, OWNER_ACTS, type Episode } from './episode';
import { CHECKS, type Check } from './oracle/checks';
import type { Violation } from './playEpisode';
import type { Tally } from './tally';

/** A run of this many hours that never exercised the check has shown nothing. */
const DUE_BY_HOURS: [Check, number][] = [
  ['liveness', 5],
  ['shockJustified', 5],
  ['livenessAfterDays', 500],
];

export const unexercised = ({ checks }: Counts, hours: number) =>
  DUE_BY_HOURS.filter(([check, due]) => hours >= due && !checks[check]).map(
    ([check]) => check,
  );

const table = <Name extends string>(
  title: string,
  names: readonly Name[],
  tally: Tally<Name>,
) =>
  [
    title,
    ...names.map(
      name =>
        `  ${name.padEnd(20)}${(tally[name] ?? 0)
          .toLocaleString('en-US')
          .padStart(12)}`,
    ),
  ].join('\n');

export const countsText = ({ events, faults, acts, checks }: Counts) =>
  [
    table('What happened', EVENTS, events),
    table('Faults that struck', kindsOf(FAULTS), faults),
    table(
      'Acts of the owner and the dog',
      kindsOf({ ...OWNER_ACTS, ...DOG_ACTS }),
      acts,
    ),
    table('Checks exercised', kindsOf(CHECKS), checks),
  ].join('\n\n');

export const violationText = ({ check, atMs, detail }: Violation) =>
  `Broken at ${atMs} ms, ${check}: ${CHECKS[check]}${
    detail && ` (${detail})`
  }.`;

export const replayCommand = ({ seed, untilMs, steps }: Episode) =>
  [
    `npm run campaign -- --replay '{"seed":${seed},"untilMs":${untilMs},"steps":[`,
    steps.map(step => `  ${JSON.stringify(step)}`).join(',\n'),
    `]}'`,
  ].join('\n');
