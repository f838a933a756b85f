import { createFaultyRadio } from './faultyRadio';
import { createFaultyStorage } from './faultyStorage';
import { createRandom } from './random';
import type { Stage } from './stage';

export type AppLife = ReturnType<typeof createAppLife>;

/** Starts the real app on the stage's phone, behind the faulty radio and storage, and kills it. */
export function createAppLife(stage: Stage) {
  const { time, phone, happenings, faults } = stage;

  function launch() {
    const app = phone.launch({
      radio: createFaultyRadio(stage),
      storage: createFaultyStorage(stage, kill),
    });
    stage.app = app;
    app.process.stallTimers(faults.isOn('stalledTimers'));
    happenings.emit('launched', app);
    const unsubscribe = app.store.subscribe(() => {
      if (app.store.getState().device.storage.is === 'open') {
        unsubscribe();
        happenings.emit('opened');
      }
    });
  }

  function kill(downMs: number) {
    const { app } = stage;
    if (app) {
      faults.begin('kill', downMs, createRandom(0));
      faults.noteStrike('kill');
      if (app.process.isRunning()) {
        happenings.emit('halted');
      }
      happenings.emit('killed');
      stage.app = null;
      void app.process.kill();
      time.after(downMs, launch);
    }
  }

  return { launch, kill };
}
