import { parseArgs } from 'node:util';
import { z } from 'zod';
import { episodeSchema, type Episode } from '../harness/campaign/episode';
import { playEpisode } from '../harness/campaign/playEpisode';
import {
  countsText,
  replayCommand,
  unexercised,
  violationText,
} from '../harness/campaign/report';
import { runCampaign } from '../harness/campaign/runCampaign';
import { shrink } from '../harness/campaign/shrink';

const USAGE = `usage: npm run campaign -- --seed N --hours H
       npm run campaign -- --replay 'SCENARIO'`;

const SEED = 'must be a whole number from 0 to 2147483647';
const HOURS = 'must be a number from 0.01 to 1000000';
const runSchema = z.object({
  seed: z
    .string(SEED)
    .regex(/^\d+$/, SEED)
    .transform(Number)
    .pipe(z.int32(SEED)),
  hours: z.coerce.number(HOURS).min(0.01, HOURS).max(1e6, HOURS),
});

function complaintAbout(error: unknown) {
  if (error instanceof z.ZodError) {
    return error.issues
      .map(({ path, message }) => `${path.join('.') || 'scenario'}: ${message}`)
      .join('\n');
  }
  return error instanceof Error ? error.message : String(error);
}

function readArguments() {
  try {
    const { replay: scenario, ...run } = parseArgs({
      options: {
        seed: { type: 'string' },
        hours: { type: 'string' },
        replay: { type: 'string' },
      },
    }).values;
    if (scenario === undefined) {
      return runSchema.parse(run);
    }
    if (Object.keys(run).length > 0) {
      throw new Error('--replay takes no other option');
    }
    return episodeSchema.parse(JSON.parse(scenario));
  } catch (error) {
    console.error(`${complaintAbout(error)}\n${USAGE}`);
    return process.exit(2);
  }
}

async function replay(episode: Episode) {
  const violation = await playEpisode(episode);
  console.log(violation ? violationText(violation) : 'Clean.');
  return violation === null;
}

async function campaign(seed: number, hours: number) {
  const { counts, failure } = await runCampaign(seed, hours);
  console.log(`${countsText(counts)}\n`);
  if (failure) {
    console.log(`Seed ${seed} failed. Shrinking the scenario...`);
    const { violation, episode } = await shrink(failure);
    console.log(`${violationText(violation)}\n\n${replayCommand(episode)}`);
    return false;
  }
  const missing = unexercised(counts, hours);
  console.log(
    missing.length > 0
      ? `Seed ${seed} failed: it never exercised ${missing.join(', ')}.`
      : `Seed ${seed}: ${hours} simulated hours, clean.`,
  );
  return missing.length === 0;
}

const asked = readArguments();
void (
  'steps' in asked ? replay(asked) : campaign(asked.seed, asked.hours)
).then(isClean => (process.exitCode = isClean ? 0 : 1));
