import { bootPhone } from './native/bootPhone';

let phone, permissions;

function start(os, apiLevel) {
  phone = bootPhone(os, { apiLevel });
  permissions = require('../../src/platform/phonePermissions').phonePermissions;
}

describe.each([
  ['android', 30, ['ACCESS_FINE_LOCATION']],
  ['android', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ['ios', undefined, ['BLUETOOTH']],
])('on %s %s', (os, apiLevel, bluetoothNames) => {
  beforeEach(() => start(os, apiLevel));

  test(`Bluetooth asks for ${bluetoothNames}, and any can be revoked`, async () => {
    expect(await permissions.check('bluetooth')).toBe('denied');
    expect(await permissions.request('bluetooth')).toBe('granted');
    expect(Object.keys(phone.prompts.decisions)).toEqual(bluetoothNames);
    expect(await permissions.check('bluetooth')).toBe('granted');
    phone.prompts.decisions[bluetoothNames.at(-1)] = 'denied';
    expect(await permissions.check('bluetooth')).toBe('denied');
  });

  test.each(['granted', 'denied', 'blocked'])(
    'a request can end %s',
    async answer => {
      phone.prompts.answer = () => answer;
      expect(await permissions.request('bluetooth')).toBe(answer);
      expect(await permissions.request('location')).toBe(answer);
    },
  );

  test('a failure reads as denied', async () => {
    Object.values(phone.modules.RNPermissions).forEach(method =>
      method.mockRejectedValue(new Error('Not attached to an Activity')),
    );
    expect(await permissions.request('bluetooth')).toBe('denied');
    expect(await permissions.check('location')).toBe('denied');
  });
});

describe('Android', () => {
  beforeEach(() => start('android'));

  test('approximate location is enough for the owner', async () => {
    phone.prompts.answer = name =>
      name.includes('COARSE') ? 'granted' : 'denied';
    expect(await permissions.request('location')).toBe('granted');
  });

  test("Bluetooth's settings open, or else the app's", async () => {
    const { Linking } = require('react-native');
    const { openSettings } = phone.modules.RNPermissions;
    Linking.sendIntent.mockResolvedValueOnce();
    permissions.openBluetoothSettings();
    await phone.settle();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.BLUETOOTH_SETTINGS',
    );
    expect(openSettings).not.toHaveBeenCalled();

    Linking.sendIntent.mockRejectedValueOnce(new Error('No such activity'));
    permissions.openBluetoothSettings();
    await phone.settle();
    expect(openSettings).toHaveBeenCalledWith('application');
  });
});

describe('iOS', () => {
  beforeEach(() => start('ios'));

  test.each(['granted', 'blocked'])(
    'with Bluetooth off, %s is still told',
    async answer => {
      phone.ble.state = 'PoweredOff';
      phone.prompts.answer = () => answer;
      expect(await permissions.request('bluetooth')).toBe(answer);
    },
  );

  test('unavailable location is blocked; unavailable Bluetooth is left to the radio', async () => {
    phone.prompts.answer = () => 'unavailable';
    expect(await permissions.request('location')).toBe('blocked');
    expect(await permissions.request('bluetooth')).toBe('granted');
  });
});
