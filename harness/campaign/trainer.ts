import type { TrainControl } from '../../src/services/trainControl';
import type { Act } from './episode';
import type { Gesture, RunningApp } from './happenings';
import type { Stage } from './stage';

/** The owner on the Train screen, who reaches the collar only through its control. */
export function createTrainer(
  { time, happenings }: Stage,
  inApp: (use: (app: RunningApp) => void) => void,
) {
  const make = (gesture: Gesture, use: (train: TrainControl) => void) =>
    inApp(({ services }) => {
      happenings.emit('gesture', gesture);
      use(services.train);
      happenings.emit('gesture', 'done');
    });

  return {
    command(_, random) {
      const kind = random.pick(['sound', 'vibration', 'light'] as const);
      const level = random.whole(1, 5);
      make('sending', train => {
        train.setIntensity('vibration', level);
        train.activate(kind);
        train.activate('send');
      });
    },
    holdShock(forMs, random) {
      const level = random.whole(1, 5);
      const key = random.pick(['shock', 'shock', 'send'] as const);
      make('fingerDown', train => {
        train.setIntensity('shock', level);
        train.press(key);
      });
      time.after(forMs, () => make('fingerUp', train => train.release()));
    },
    confirmShock(forMs) {
      make('askedForShock', train => train.activate('shock'));
      time.after(forMs, () =>
        make('confirming', train => train.confirmShock()),
      );
    },
  } satisfies Record<string, Act>;
}
