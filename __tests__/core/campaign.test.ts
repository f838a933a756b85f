import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { createCounts } from '../../harness/campaign/counts';
import { episodeSchema, FAULTS } from '../../harness/campaign/episode';
import {
  HOUR_MS,
  planCampaign,
  planEpisode,
} from '../../harness/campaign/plan';
import { playEpisode } from '../../harness/campaign/playEpisode';
import { replayCommand, unexercised } from '../../harness/campaign/report';
import { runCampaign } from '../../harness/campaign/runCampaign';
import { shrink } from '../../harness/campaign/shrink';
import { SEEDED_FAULTS } from '../support/seededFaults';

const SEED = 1;

afterEach(() => jest.restoreAllMocks());

/** Ten-minute episodes with only these troubles, for as many as a test needs. */
const episodesOf = (...troubles) =>
  Array.from({ length: 40 }, (_, seed) => planEpisode(seed, 600_000, troubles));

async function catchSeeded({ plant, amid, caughtBy }) {
  plant();
  for (const episode of episodesOf(amid)) {
    const violation = await playEpisode(episode);
    if (violation?.check === caughtBy) {
      return { episode, violation };
    }
  }
  return null;
}

it('runs a slice clean', async () => {
  const { counts, failure } = await runCampaign(SEED, 5);
  expect(failure?.violation).toBeUndefined();
  expect(unexercised(counts, 5)).toEqual([]);
});

it.each(Object.keys(FAULTS))('stays clean when %s strikes', async fault => {
  const counts = createCounts();
  for (const episode of episodesOf(fault, fault, 'kill')) {
    if (!counts.faults[fault]) {
      expect(await playEpisode(episode, counts)).toBeNull();
    }
  }
  expect(counts.faults[fault]).toBeGreaterThan(0);
});

it('is the same for the same seed, and not for another', async () => {
  const first = await runCampaign(7, 0.3);
  expect(await runCampaign(7, 0.3)).toEqual(first);
  expect(await runCampaign(8, 0.3)).not.toEqual(first);
});

it('plans the hours asked for, with episodes that run for days', () => {
  const hours = [...planCampaign(SEED, 200)].map(e => e.untilMs / HOUR_MS);
  expect(hours.reduce((sum, each) => sum + each)).toBeCloseTo(200);
  expect(Math.max(...hours)).toBeGreaterThan(48);
});

it('does not pass a long run that never exercised liveness', () => {
  expect(unexercised(createCounts(), 1)).toEqual([]);
  expect(unexercised(createCounts(), 5)).toContain('liveness');
});

it("has an oracle that imports none of the app's code but types", () => {
  const folder = 'harness/campaign/oracle';
  const imports = readdirSync(folder)
    .flatMap(name => readFileSync(`${folder}/${name}`, 'utf8').split(';'))
    .filter(statement => statement.includes('/src/'));
  expect(imports.length).toBeGreaterThan(0);
  expect(imports.filter(text => !/^\s*import type /.test(text))).toEqual([]);
  expect(imports.join()).not.toMatch(/domain\/(monitor|geo)/);
});

describe('the oracle catches an app that', () => {
  it.each(Object.entries(SEEDED_FAULTS))('%s', async (_, fault) => {
    expect(await catchSeeded(fault)).not.toBeNull();
  });
});

it('shrinks a failure to a few steps that replay it', async () => {
  const failure = await catchSeeded(SEEDED_FAULTS['ignores Stop']);
  const { episode, violation } = await shrink(failure);
  expect(episode.steps.length).toBeLessThanOrEqual(6);
  expect(episode.untilMs).toBeLessThan(failure.violation.atMs);
  const [, json] = replayCommand(episode).split("'");
  const printed = episodeSchema.parse(JSON.parse(json));
  expect(await playEpisode(printed)).toEqual(violation);
  jest.restoreAllMocks();
  expect(await playEpisode(printed)).toBeNull();
});

it.each([
  [['--seed', '1', '--hours', '0.1'], 0, /simulated hours, clean/],
  [['--seed', 'x', '--hours', '0'], 2, /seed: must[^]*hours: must/],
])('answers %j with exit status %p', (args, status, text) => {
  const run = spawnSync('npm', ['run', '-s', 'campaign', '--', ...args]);
  expect(`${run.stdout}${run.stderr}`).toMatch(text);
  expect(run.status).toBe(status);
});
