import { bootPhone, SYSTEMS } from './native/bootPhone';

const ALARM = {
  id: 'alarm',
  title: 'Rex left Yard',
  body: 'The alarm is running on the collar.',
  urgency: 'alarm',
  hasAlarmActions: true,
};
const WARNING = {
  id: 'outOfRange',
  title: 'Collar out of range',
  body: 'Rex <3 & co',
  urgency: 'warning',
  hasAlarmActions: false,
};

let phone, tray, native, notifier, keepAlive, warn;

function start(os) {
  phone = bootPhone(os);
  tray = phone.tray;
  native = phone.modules.NotifeeApiModule;
  notifier =
    require('../../src/platform/notifications/phoneNotifier').createPhoneNotifier();
  keepAlive =
    require('../../src/platform/notifications/phoneKeepAlive').createPhoneKeepAlive();
  warn = jest.spyOn(console, 'warn').mockImplementation();
}

async function shown(notice) {
  notifier.show(notice);
  await phone.settle();
  return tray.shown.get(notice.id);
}

afterEach(() => warn.mockRestore());

describe.each(SYSTEMS)('on %s', os => {
  beforeEach(() => start(os));

  test.each(['alarm', 'warning', 'quiet'])(
    'a first %s notice is shown',
    async urgency => {
      expect(await shown({ ...WARNING, urgency })).toMatchObject({
        title: WARNING.title,
      });
      expect(warn).not.toHaveBeenCalled();
    },
  );

  test.each(['active', 'background'])(
    'Stop and Disarm reach the app while %s',
    async appState => {
      const actions = [];
      const cancel = notifier.onAction(action => actions.push(action));
      await phone.setAppState(appState);
      await shown(ALARM);
      tray.press('alarm', 'Stop');
      tray.press('alarm', 'Disarm');
      await phone.settle();
      cancel();
      tray.press('alarm', 'Stop');
      await phone.settle();
      expect(actions).toEqual(['stop', 'disarm']);
    },
  );

  test('a dismissal never overtakes its notice or schedule', async () => {
    notifier.show(WARNING);
    notifier.schedule(WARNING, 60_000);
    notifier.dismiss(WARNING.id);
    await phone.settle();
    expect(native.displayNotification).toHaveBeenCalled();
    expect([tray.shown.size, tray.scheduled.size]).toEqual([0, 0]);
  });

  test.each([
    [60_000, 161_000],
    [1, 103_000],
  ])(
    'a schedule in %d ms is an inexact alarm on a whole second still to come',
    async (delayMs, timestamp) => {
      const { AlarmType } = require('@notifee/react-native');
      jest.setSystemTime(100_400);
      notifier.schedule(WARNING, delayMs);
      await phone.settle();
      expect(tray.scheduled.get(WARNING.id).trigger).toMatchObject({
        timestamp,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
  );

  test('neither a failed notice nor an open prompt holds up an alarm', async () => {
    native.requestPermission.mockReturnValue(new Promise(() => {}));
    native.displayNotification.mockImplementationOnce(() =>
      Promise.reject(new Error('No')),
    );
    notifier.requestPermission();
    notifier.show(WARNING);
    expect(await shown(ALARM)).toBeDefined();
    expect(warn).toHaveBeenCalledTimes(1);
  });

  test('permission is granted, refused, or false on a failure', async () => {
    expect(await notifier.requestPermission()).toBe(true);
    expect(await notifier.isAllowed()).toBe(true);
    native.requestPermission.mockRejectedValueOnce(new Error('No activity'));
    expect(await notifier.requestPermission()).toBe(false);
    tray.isAuthorised = false;
    expect(await notifier.requestPermission()).toBe(false);
    expect(await notifier.isAllowed()).toBe(false);
  });
});

describe('Android', () => {
  beforeEach(() => start('android'));

  test('an alarm is loud, and a repeat keeps its actions quietly', async () => {
    const loud = await shown(ALARM);
    expect(loud.isLoud).toBe(true);
    expect(tray.channels.get(loud.channelId).stream).toBe('alarm');
    const repeat = await shown({ ...ALARM, urgency: 'quiet' });
    expect(repeat).toMatchObject({ isLoud: false, actions: loud.actions });
    expect(tray.channels.get(repeat.channelId).sound).toBeUndefined();
  });

  test("if the app's own module fails, Notifee shows the alarm", async () => {
    const onAction = jest.fn();
    notifier.onAction(onAction);
    phone.modules.AlarmNotice.show.mockImplementation(() =>
      Promise.reject(new Error('No')),
    );
    await phone.setAppState('background');
    expect((await shown(ALARM)).android.loopSound).toBe(true);
    tray.press('alarm', 'Stop');
    await phone.settle();
    expect(onAction.mock.calls).toEqual([['stop']]);
  });

  test('a name is not read as HTML', async () => {
    expect((await shown(WARNING)).body).toBe('Rex &lt;3 &amp; co');
  });

  test('a blocked alarm channel counts as not allowed', async () => {
    await phone.settle();
    tray.channels.get('alarm').importance = 0;
    expect(await notifier.isAllowed()).toBe(false);
  });

  test('one connected-device service runs from hold to release', async () => {
    await keepAlive.hold('Rex in Yard', 'On');
    await keepAlive.hold('Rex in Yard', 'Paused');
    await phone.settle();
    expect(tray.serviceTaskCount()).toBe(1);
    expect(tray.service).toMatchObject({
      title: 'Rex in Yard',
      body: 'Paused',
      android: { foregroundServiceTypes: [0x10], ongoing: true },
    });

    keepAlive.release();
    await phone.settle();
    expect([tray.service, tray.serviceTaskCount()]).toEqual([null, 0]);
  });

  test('a release right after a hold leaves nothing running', async () => {
    keepAlive.hold('Rex in Yard', 'On');
    keepAlive.release();
    await phone.settle();
    expect([tray.service, tray.serviceTaskCount()]).toEqual([null, 0]);
  });

  test('a refused service rejects, and can be asked for again', async () => {
    native.displayNotification.mockImplementationOnce(() =>
      Promise.reject(new Error('Not allowed')),
    );
    await expect(keepAlive.hold('Rex in Yard', 'On')).rejects.toThrow(
      'Not allowed',
    );
    await keepAlive.hold('Rex in Yard', 'On');
    expect(tray.service).not.toBeNull();
  });
});

describe('iOS', () => {
  beforeEach(() => start('ios'));

  test('an alarm is time-sensitive, and only a repeat is silent', async () => {
    expect((await shown(ALARM)).ios).toMatchObject({
      interruptionLevel: 'timeSensitive',
      sound: 'default',
    });
    expect(
      (await shown({ ...ALARM, urgency: 'quiet' })).ios.sound,
    ).toBeUndefined();
  });

  test('actions need no unlock', async () => {
    await phone.settle();
    const unlocked = { foreground: false, authenticationRequired: false };
    expect(tray.categories[0].actions).toMatchObject([unlocked, unlocked]);
  });

  test('a name is shown as typed', async () => {
    expect((await shown(WARNING)).body).toBe(WARNING.body);
  });

  test('holding shows no standing notice', async () => {
    await keepAlive.hold('Rex in Yard', 'On');
    await phone.settle();
    expect(native.displayNotification).not.toHaveBeenCalled();
  });
});
