import type { Timeline } from '../collar/timeline';
import type { Parts } from '../ports/parts';
import type { Access } from './access';
import type { Monitoring } from './monitoring';
import type { OwnerData } from './ownerData';
import type { Pairing } from './pairing';
import type { Persistence } from './persistence';
import type { TrainControl } from './trainControl';
import type { Whereabouts } from './whereabouts';

/** What screens may call. Nothing here sends a shock without its confirmation. */
export interface ScreenServices
  extends Pick<Parts, 'clock' | 'geocoder' | 'maps'> {
  monitoring: Pick<Monitoring, 'arm' | 'disarm' | 'stop'>;
  train: TrainControl;
  pairing: Pairing;
  ownerData: OwnerData;
  access: Omit<Access, 'start'>;
  whereabouts: Pick<Whereabouts, 'showOwner'>;
  persistence: Omit<Persistence, 'eraseAll'>;
  timeline: Pick<Timeline, 'now'>;
}
