import {
  DOG_ACTS,
  FAULTS,
  kindsOf,
  OWNER_ACTS,
  STEP_SECONDS,
  type Episode,
  type Step,
  type StepKind,
} from './episode';
import { createRandom } from './random';

export const HOUR_MS = 3_600_000;

const LONG_EPISODE = { every: 100, firstAt: 20, hours: [48, 96] } as const;
const SHORT_EPISODE_HOURS = [0.5, 3] as const;
const TROUBLES = [...kindsOf(FAULTS), ...kindsOf(OWNER_ACTS)];

/** Troubles that meet in the same code, and so are worth meeting in the same minute. */
const THEMES: StepKind[][] = [
  [
    'slowStorage',
    'failedSaves',
    'failedLoads',
    'kill',
    'killAtWrite',
    'putRight',
    'forgetCollar',
    'switchCollar',
    'deleteAll',
  ],
  [
    'doze',
    'fitfulSleep',
    'freeze',
    'slowReads',
    'slowWrites',
    'corruptUptime',
    'reorderedPackets',
    'reboot',
    'stalledTimers',
  ],
  [
    'noGps',
    'weakGps',
    'droppedPackets',
    'linkFlaps',
    'failedConnects',
    'stalledTimers',
    'kill',
    'nap',
  ],
  [
    'holdShock',
    'confirmShock',
    'command',
    'slowWrites',
    'lateAcks',
    'freeze',
    'leaveApp',
    'stop',
  ],
];

/** A run of scenes: mostly storms, with calm escapes and naps between them. `only` narrows the troubles. */
export function planEpisode(
  seed: number,
  untilMs: number,
  only?: StepKind[],
): Episode {
  const random = createRandom(seed);
  const steps: Step[] = [];
  let sceneAtS = 0;

  /** Answers how many seconds it lasts. */
  function add(afterS: number, kind: StepKind) {
    const forS = random.spread(STEP_SECONDS[kind]);
    steps.push({
      atMs: Math.round((sceneAtS + afterS) * 1000),
      do: kind,
      forMs: Math.round(forS * 1000),
      seed: random.seed(),
    });
    return forS;
  }

  /** The dog comes home, often for long enough to refill the allowance, and leaves again. */
  function prepareEscape() {
    const boltAtS = random.between(30, 110);
    add(0, 'comeHome');
    add(random.between(0, 5), 'putRight');
    add(random.between(22, 28), 'arm');
    const outS = add(boltAtS, random.chance(0.8) ? 'bolt' : 'paceTheLine');
    return { boltAtS, outS };
  }

  // A few kinds many times over collide more often than many kinds once each.
  function storm() {
    const { boltAtS, outS } = prepareEscape();
    const lengthS = Math.max(outS, random.spread([15, 300]));
    const pool = only ?? (random.chance(0.5) ? TROUBLES : random.pick(THEMES));
    const kinds = Array.from({ length: random.whole(1, 6) }, () =>
      random.pick(pool),
    );
    for (let left = random.whole(2, 16); left > 0; left--) {
      const kind = random.pick(random.chance(0.1) ? kindsOf(DOG_ACTS) : kinds);
      add(boltAtS + random.between(-10, lengthS), kind);
    }
    return boltAtS + lengthS;
  }

  function calmEscape() {
    const { boltAtS, outS } = prepareEscape();
    return boltAtS + Math.max(outS, random.spread([15, 240]));
  }

  function nap() {
    const lengthS = random.spread([200, 7200]);
    add(0, 'comeHome');
    add(random.between(0, 60), 'nap');
    for (let left = random.whole(0, 4); left > 0; left--) {
      add(random.between(0, lengthS), random.pick(only ?? TROUBLES));
    }
    add(lengthS, 'bolt');
    return lengthS + 20;
  }

  while (sceneAtS * 1000 < untilMs) {
    const roll = random.next();
    sceneAtS += roll < 0.75 ? storm() : roll < 0.9 ? calmEscape() : nap();
  }
  steps.sort((a, b) => a.atMs - b.atMs);
  return { seed, untilMs, steps: steps.filter(step => step.atMs <= untilMs) };
}

/** Episodes that add up to `hours`; now and then, one that runs for days. */
export function* planCampaign(seed: number, hours: number) {
  const random = createRandom(seed);
  for (let i = 0, leftMs = Math.round(hours * HOUR_MS); leftMs > 0; i++) {
    const isLong = i % LONG_EPISODE.every === LONG_EPISODE.firstAt;
    const wanted = random.spread(
      isLong ? LONG_EPISODE.hours : SHORT_EPISODE_HOURS,
    );
    const untilMs = Math.min(leftMs, Math.round(wanted * HOUR_MS));
    leftMs -= untilMs;
    yield planEpisode(random.whole(0, 2 ** 24 - 1), untilMs);
  }
}
