import type { Timeline } from '../collar/timeline';
import type { Parts } from '../ports/parts';
import type { AppStore } from '../store/store';

/** What every service starts from. */
export interface ServiceContext extends Parts {
  store: AppStore;
  timeline: Timeline;
}
