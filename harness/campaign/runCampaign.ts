import { createCounts } from './counts';
import { HOUR_MS, planCampaign } from './plan';
import { playEpisode } from './playEpisode';
import { count } from './tally';

/** Stops at the first episode that fails. */
export async function runCampaign(seed: number, hours: number) {
  const counts = createCounts();
  for (const episode of planCampaign(seed, hours)) {
    count(counts.events, 'episodes');
    count(
      counts.events,
      'episodesOfDays',
      Number(episode.untilMs >= 48 * HOUR_MS),
    );
    const violation = await playEpisode(episode, counts);
    if (violation) {
      return { counts, failure: { episode, violation } };
    }
  }
  return { counts, failure: null };
}
