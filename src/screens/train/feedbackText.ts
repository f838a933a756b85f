import type { ToastMessage } from '../../components/modals/ToastHost';
import type { TrainFeedback } from '../../services/commands';

const notSent = (detail: string): ToastMessage => ({
  icon: 'close-circle',
  tone: 'orange',
  title: 'Not sent',
  detail,
});

/** A message without a detail gets the command's name as its detail. */
export const FEEDBACK: Record<TrainFeedback['what'], ToastMessage> = {
  sent: { icon: 'send', tone: 'blue', title: 'Sent' },
  acknowledged: { icon: 'check-circle', tone: 'green', title: 'Acknowledged' },
  noResponse: {
    icon: 'help-circle',
    tone: 'orange',
    title: 'No response',
    detail: 'The dog may still have felt it.',
  },
  writeFailed: {
    icon: 'alert-circle',
    tone: 'red',
    title: 'Failed',
    detail: 'Bluetooth could not deliver it. Move closer.',
  },
  collarRefused: {
    icon: 'close-circle',
    tone: 'red',
    title: 'Refused',
    detail: 'The collar did not carry it out. Send it again.',
  },
  tooSoon: notSent('Wait a second between commands.'),
  shockTooSoon: notSent('The dog had a shock less than a second ago.'),
  busy: notSent('The collar is still taking the last command.'),
  disconnected: notSent('The collar is disconnected.'),
  badIntensity: notSent('Intensity must be 1 to 5.'),
  holdInterrupted: notSent('The app stalled during the hold. Hold again.'),
  holdLonger: {
    icon: 'gesture-tap-hold',
    tone: 'orange',
    title: 'Hold to shock',
    detail: 'Keep pressing for 1 second.',
  },
};
