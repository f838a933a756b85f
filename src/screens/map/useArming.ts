import type { Question } from '../../components/modals/Dialog';
import { useAsk } from '../../components/modals/DialogHost';
import type { ArmRefusal } from '../../domain/monitor/step';
import { ALREADY_OUTSIDE, RANGE_CAUTION } from '../../domain/wording';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStore';
import { runNoted } from '../../store/slices/lastRun';

const REFUSALS: Record<ArmRefusal, Pick<Question, 'icon' | 'body'>> = {
  noFence: {
    icon: 'fence',
    body: 'No fence is active. Choose one on the Fences tab.',
  },
  disconnected: {
    icon: 'bluetooth-off',
    body: 'No collar is connected. Bring it close, press its button, and arm again.',
  },
  noFreshFix: {
    icon: 'crosshairs-question',
    body: 'The collar has sent no position in the last 30 s. Press the collar button, outdoors if you can, and arm again.',
  },
};

/** Arms at once, then says whatever the owner must know about it. */
export function useArming() {
  const { monitoring, access } = useServices();
  const store = useAppStore();
  const ask = useAsk();
  return async () => {
    const refusal = monitoring.arm();
    if (refusal) {
      await ask({ tone: 'orange', title: 'Not armed', ...REFUSALS[refusal] });
      return;
    }
    if (store.getState().monitor.watch === 'paused') {
      await ask({ icon: 'alert', tone: 'orange', ...ALREADY_OUTSIDE });
    }
    if (!store.getState().lastRun.hasSeenRangeCaution) {
      await ask({
        icon: 'bluetooth',
        tone: 'blue',
        title: 'Stay in range',
        body: RANGE_CAUTION,
      });
      store.dispatch(runNoted({ hasSeenRangeCaution: true }));
    }
    // A refusal raises the banner that says notifications are off.
    await access.requestNotifications();
  };
}
