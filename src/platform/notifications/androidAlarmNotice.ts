import { NativeModules } from 'react-native';

/**
 * AlarmNoticeModule.kt. From Android 12, Notifee's actions start an activity, which asks the owner
 * to unlock the phone first, and its channels cannot sound on the alarm stream.
 */
interface AlarmNoticeModule {
  createLoudChannel(id: string, name: string): Promise<void>;
  /** Notifee can cancel it by the same id. */
  show(notice: {
    id: string;
    channelId: string;
    title: string;
    body: string;
    isLoud: boolean;
    actions: { id: string; title: string }[];
  }): Promise<void>;
}

/** A device event that carries the pressed action's id. */
export const ALARM_ACTION_EVENT = 'alarmNoticeAction';

export const androidAlarmNotice = () =>
  NativeModules.AlarmNotice as AlarmNoticeModule;
