import { EVENT_SOURCE } from './bridge';

const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const ACTION_PRESS = 2;

/** The notification tray, behind Notifee's native module and the app's own AlarmNotice. */
export function createTray(bridge, phone, appRegistry) {
  const shown = new Map();
  const scheduled = new Map();
  const channels = new Map();
  const runningTasks = new Map();
  let lastTaskId = 0;

  function startTask(key, data) {
    const id = ++lastTaskId;
    runningTasks.set(id, key);
    bridge.post(() => appRegistry().startHeadlessTask(id, key, data));
  }

  const tray = {
    shown,
    scheduled,
    channels,
    categories: [],
    /** The foreground service's notification. */
    service: null,
    isAuthorised: true,
    serviceTaskCount: () =>
      [...runningTasks.values()].filter(key => key === SERVICE_TASK).length,

    /** Presses one of the actions that the notification really offers. */
    press(notificationId, title) {
      const { actions, android, ios } = shown.get(notificationId);
      if (actions) {
        const { id } = actions.find(action => action.title === title);
        return bridge.emit('alarmNoticeAction', id);
      }
      const offered =
        phone.os === 'ios'
          ? tray.categories.find(({ id }) => id === ios.categoryId).actions
          : android.actions;
      const action = offered.find(candidate => candidate.title === title);
      const pressAction = action.pressAction ?? { id: action.id };
      const event = { type: ACTION_PRESS, detail: { pressAction } };
      if (phone.appState !== 'background') {
        bridge.emit(EVENT, event);
      } else if (phone.os === 'ios') {
        bridge.emit(`${EVENT}-background`, event);
      } else {
        startTask(EVENT, event);
      }
    },
  };

  const settings = promise =>
    promise.resolve({ authorizationStatus: Number(tray.isAuthorised) });
  const addChannel = channel =>
    channels.has(channel.id) || channels.set(channel.id, channel);
  function cancel(promise, id) {
    shown.delete(id);
    scheduled.delete(id);
    promise.resolve();
  }
  function display(notification, channelId) {
    // Android drops a notification whose channel does not exist.
    if (phone.os === 'ios' || channels.has(channelId)) {
      shown.set(notification.id, notification);
    }
  }

  const notifee = bridge.promiseMethods({
    requestPermission: settings,
    getNotificationSettings: settings,
    isChannelBlocked: (promise, id) =>
      promise.resolve(channels.get(id)?.importance === 0),
    createChannel: (promise, channel) => promise.resolve(addChannel(channel)),
    createChannels: (promise, list) =>
      promise.resolve(list.forEach(addChannel)),
    setNotificationCategories(promise, categories) {
      tray.categories = categories;
      promise.resolve();
    },
    // Building a notification takes longer than cancelling one.
    displayNotification: (promise, notification) =>
      bridge.post(() => {
        if (!notification.android?.asForegroundService) {
          display(notification, notification.android?.channelId);
        } else {
          if (!tray.service) {
            startTask(SERVICE_TASK, { notification });
          }
          tray.service = notification;
        }
        promise.resolve();
      }),
    createTriggerNotification(promise, notification, trigger) {
      scheduled.set(notification.id, { notification, trigger });
      promise.resolve();
    },
    cancelNotification: cancel,
    cancelAllNotificationsWithIds: (promise, [id]) => cancel(promise, id),
    stopForegroundService(promise) {
      tray.service = null;
      promise.resolve();
    },
  });

  const alarmNotice = bridge.promiseMethods({
    createLoudChannel: (promise, id) =>
      promise.resolve(addChannel({ id, stream: 'alarm' })),
    show: (promise, notice) =>
      promise.resolve(display(notice, notice.channelId)),
  });

  const modules = {
    NotifeeApiModule: {
      ...EVENT_SOURCE,
      ...notifee,
      ANDROID_API_LEVEL: phone.apiLevel,
    },
    AlarmNotice: phone.os === 'android' ? alarmNotice : undefined,
    HeadlessJsTaskSupport: {
      notifyTaskFinished: id => runningTasks.delete(id),
    },
  };
  return Object.assign(tray, { modules });
}
