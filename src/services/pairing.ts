import { v4 as uuid } from 'uuid';
import { FENCES_SERVICE } from '../collar/fencesBle';
import { readIdentity, type CollarIdentity } from '../collar/identity';
import type { Cancel } from '../ports/clock';
import type { Advert } from '../ports/radio';
import { collarPaired, collarSwitched } from '../store/events';
import type { ServiceContext } from './context';

const SCAN_MS = 20_000;
/** Long enough for the owner to answer the system's pairing dialog. */
const BONDING_MS = 40_000;

export interface ScanProgress {
  found: Advert[];
  stage: 'scanning' | 'finished' | 'failed';
}

export type Inspected = CollarIdentity & { bleId: string };

export type Pairing = ReturnType<typeof createPairing>;

export function createPairing({
  store,
  radio,
  timeline,
  clock,
}: ServiceContext) {
  const isPaired = (bleId: string) =>
    store.getState().collars.some(collar => collar.bleId === bleId);

  return {
    /** Lists unpaired collars for 20 s, in the order they were first heard. */
    scan(onProgress: (progress: ScanProgress) => void): Cancel {
      const found = new Map<string, Advert>();
      const report = (stage: ScanProgress['stage']) =>
        onProgress({ found: [...found.values()], stage });
      const finish = (stage: ScanProgress['stage']) => {
        cancel();
        report(stage);
      };
      report('scanning');
      const cancelLimit = timeline.after(SCAN_MS, () => finish('finished'));
      const stopScan = radio.scan(
        FENCES_SERVICE,
        advert => {
          if (!isPaired(advert.bleId)) {
            const name = advert.name ?? found.get(advert.bleId)?.name ?? null;
            found.set(advert.bleId, { ...advert, name });
            report('scanning');
          }
        },
        () => finish('failed'),
      );
      function cancel() {
        cancelLimit();
        stopScan();
      }
      return cancel;
    },

    async inspect(bleId: string) {
      const connection = radio.connect(bleId, {
        waitForRange: false,
        onLost: () => connection.close(),
      });
      const answer = await Promise.race([
        readIdentity(connection),
        new Promise<'unreachable'>(resolve =>
          timeline.after(BONDING_MS, () => resolve('unreachable')),
        ),
      ]);
      connection.close();
      return answer;
    },

    /** The new collar becomes the active one, unless that would end the watch over another dog. */
    save(bleId: string, identity: CollarIdentity, nickname: string) {
      if (isPaired(bleId)) {
        return;
      }
      const id = uuid();
      store.dispatch(
        collarPaired({
          id,
          bleId,
          nickname,
          ...identity,
          lastSeenAt: clock.wallMs(),
          state: 'disconnected',
          isActive: false,
        }),
      );
      if (!store.getState().monitor.armed) {
        store.dispatch(collarSwitched(id));
      }
    },
  };
}
