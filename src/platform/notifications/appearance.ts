import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notice, NoticeAction } from '../../ports/notifier';

export const ALARM_ACTIONS: { id: NoticeAction; title: string }[] = [
  { id: 'stop', title: 'Stop' },
  { id: 'disarm', title: 'Disarm' },
];

/** Actions that neither open the app nor ask for authentication run from iOS's lock screen. */
export const ALARM_CATEGORY = {
  id: 'alarm',
  actions: ALARM_ACTIONS.map(action => ({
    ...action,
    foreground: false,
    authenticationRequired: false,
  })),
};

export const CHANNELS = {
  alarm: {
    id: 'alarm',
    name: 'Escape alarms',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  warning: {
    id: 'warning',
    name: 'Warnings',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  // Android hides notices of a lower importance from the lock screen.
  quiet: {
    id: 'quiet',
    name: 'Repeated alarms',
    importance: AndroidImportance.DEFAULT,
    vibration: false,
  },
  standing: {
    id: 'standing',
    name: 'Monitoring is on',
    importance: AndroidImportance.LOW,
    vibration: false,
  },
} satisfies Record<string, AndroidChannel>;

/** Notifee reads text as HTML on Android, and names are the owner's own. */
const asPlainText = (text: string) =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;

export function notificationIn(
  channel: AndroidChannel,
  { id, title, body }: Pick<Notice, 'id' | 'title' | 'body'>,
) {
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PUBLIC,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) },
      // Android 7 has no channels.
      importance: channel.importance,
      ...(!channel.sound && { defaults: [AndroidDefaults.LIGHTS] }),
    },
  } satisfies Notification;
}

export function toNotification(notice: Notice): Notification {
  const { urgency, hasAlarmActions } = notice;
  const common = notificationIn(CHANNELS[urgency], notice);
  const actions = ALARM_ACTIONS.map(({ id, title }) => ({
    title,
    pressAction: { id },
  }));
  return {
    ...common,
    android: {
      ...common.android,
      ...(urgency === 'alarm' && {
        category: AndroidCategory.ALARM,
        loopSound: true,
      }),
      ...(hasAlarmActions && { actions }),
    },
    ios: {
      // A Focus must not hide that the dog is out or unwatched, nor a running alarm's Stop.
      interruptionLevel: 'timeSensitive',
      ...(urgency !== 'quiet' && { sound: 'default' }),
      ...(hasAlarmActions && { categoryId: ALARM_CATEGORY.id }),
    },
  };
}
