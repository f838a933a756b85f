import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
  type TimestampTrigger,
} from '@notifee/react-native';
import { EventEmitter } from 'eventemitter3';
import { DeviceEventEmitter, Platform } from 'react-native';
import type { Notice, NoticeAction, Notifier } from '../../ports/notifier';
import { ALARM_ACTION_EVENT, androidAlarmNotice } from './androidAlarmNotice';
import {
  ALARM_ACTIONS,
  ALARM_CATEGORY,
  CHANNELS,
  toNotification,
} from './appearance';
import { createInOrder } from './inOrder';

const SOONEST_TRIGGER_MS = 2000;

const warn = (error: unknown) => console.warn('Notification failed', error);

async function display(notice: Notice) {
  if (Platform.OS === 'android' && notice.hasAlarmActions) {
    const { id, title, body, urgency } = notice;
    try {
      return await androidAlarmNotice().show({
        id,
        channelId: CHANNELS[urgency].id,
        title,
        body,
        isLoud: urgency === 'alarm',
        actions: ALARM_ACTIONS,
      });
    } catch (error) {
      // An alarm whose actions need an unlock is better than none.
      warn(error);
    }
  }
  await notifee.displayNotification(toNotification(notice));
}

function triggerAfter(delayMs: number): TimestampTrigger {
  // iOS drops the milliseconds, and never shows what is then already past.
  const dueAt = Date.now() + Math.max(delayMs, SOONEST_TRIGGER_MS);
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.ceil(dueAt / 1000) * 1000,
    // An inexact alarm needs no permission, and comes late if anything, never early.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  };
}

const reachesOwner = (asking: Promise<NotificationSettings>) =>
  asking
    .then(
      async ({ authorizationStatus }) =>
        authorizationStatus === AuthorizationStatus.AUTHORIZED &&
        !(await notifee.isChannelBlocked(CHANNELS.alarm.id)),
    )
    .catch(() => false);

/** Create it as the bundle loads: Android may have started the app only to deliver an event. */
export function createPhoneNotifier(): Notifier {
  const presses = new EventEmitter<{ action: [NoticeAction] }>();
  const inOrder = createInOrder();
  const enqueue = (task: () => Promise<unknown>) =>
    void inOrder(task).catch(warn);

  function onPressed(actionId: string | undefined) {
    const action = ALARM_ACTIONS.find(({ id }) => id === actionId);
    if (action) {
      presses.emit('action', action.id);
    }
  }

  function onEvent({ type, detail }: Event) {
    if (type === EventType.ACTION_PRESS) {
      onPressed(detail.pressAction?.id);
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(onEvent(event)));
  DeviceEventEmitter.addListener(ALARM_ACTION_EVENT, onPressed);

  if (Platform.OS === 'android') {
    const { alarm, warning, quiet } = CHANNELS;
    // A channel keeps the sound it was first created with, so Notifee's alarm channel is only a spare.
    enqueue(() => androidAlarmNotice().createLoudChannel(alarm.id, alarm.name));
    enqueue(() => notifee.createChannels([alarm, warning, quiet]));
  } else {
    enqueue(() => notifee.setNotificationCategories([ALARM_CATEGORY]));
  }

  return {
    // Outside the queue, so that an unanswered prompt holds up no alarm.
    requestPermission: () => reachesOwner(notifee.requestPermission()),
    isAllowed: () => reachesOwner(notifee.getNotificationSettings()),
    show: notice => enqueue(() => display(notice)),
    schedule: (notice, delayMs) =>
      enqueue(() =>
        notifee.createTriggerNotification(
          toNotification(notice),
          triggerAfter(delayMs),
        ),
      ),
    dismiss: id => enqueue(() => notifee.cancelNotification(id)),
    onAction(listener) {
      presses.on('action', listener);
      return () => presses.off('action', listener);
    },
  };
}
