import { bootPhone, SYSTEMS } from './native/bootPhone';

const adapter = name => require(`../../src/platform/${name}`)[name];

describe.each(SYSTEMS)('on %s', os => {
  let phone;
  beforeEach(() => {
    phone = bootPhone(os);
  });

  test('the owner is followed without a prompt, lost on an error, and let go', async () => {
    const native = phone.modules.RNCGeolocation;
    const listener = jest.fn();
    const moved = { coords: { latitude: 51.5, longitude: -0.1 } };
    const cancel = adapter('phoneLocator').watch(listener);
    phone.emit('geolocationDidChange', moved);
    phone.emit('geolocationError', { code: 2 });
    await phone.settle();
    cancel();
    phone.emit('geolocationDidChange', moved);
    await phone.settle();

    expect(listener.mock.calls).toEqual([[{ lat: 51.5, lon: -0.1 }], [null]]);
    expect(native.stopObserving).toHaveBeenCalledTimes(
      native.startObserving.mock.calls.length,
    );
    expect(native.setConfiguration.mock.calls[0][0]).toMatchObject({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    });
  });

  test('only an active app is in the foreground', async () => {
    const lifecycle = adapter('phoneLifecycle');
    const seen = [];
    const cancel = lifecycle.onChange(isForeground =>
      seen.push([isForeground, lifecycle.isForeground()]),
    );
    await phone.setAppState('inactive');
    await phone.setAppState('active');
    cancel();
    await phone.setAppState('background');
    expect(seen).toEqual([
      [false, false],
      [true, true],
    ]);
  });

  describe('sharing', () => {
    test('offers the file, and keeps only the latest until cleared', async () => {
      const sharing = adapter('phoneSharing');
      await sharing.shareCsv('old.csv', 'a');
      await sharing.shareCsv('new.csv', 'collar\r\n旺财');
      const {
        url,
        urls = [url],
        type,
      } = phone.modules.RNShare.open.mock.lastCall[0];
      expect([urls, type]).toEqual([
        ['file:///cache/exports/new.csv'],
        'text/csv',
      ]);
      expect([...phone.files]).toEqual([
        ['/cache/exports/new.csv', 'collar\r\n旺财'],
      ]);

      await sharing.clearCache();
      await sharing.clearCache();
      expect(phone.files.size).toBe(0);
    });

    test('resolves when the sheet is dismissed', async () => {
      phone.modules.RNShare.open.mockResolvedValue({ success: false });
      await expect(
        adapter('phoneSharing').shareCsv('a.csv', 'a'),
      ).resolves.toBeUndefined();
    });

    test.each([
      ['RNFSManager', 'writeFile'],
      ['RNShare', 'open'],
    ])('rejects when %s.%s fails', async (module, method) => {
      phone.modules[module][method].mockRejectedValue(new Error('No'));
      await expect(
        adapter('phoneSharing').shareCsv('a.csv', 'a'),
      ).rejects.toThrow('No');
    });
  });

  test('a storage failure rejects, and never reads as empty', async () => {
    const native = phone.modules.RNCAsyncStorage;
    const fail = (_, done) => done([{ message: 'Disk full' }]);
    native.multiGet.mockImplementation(fail);
    native.multiSet.mockImplementation(fail);
    await expect(adapter('phoneStorage').getItem('a')).rejects.toThrow(
      'Disk full',
    );
    await expect(adapter('phoneStorage').setItem('a', 'b')).rejects.toThrow(
      'Disk full',
    );
  });
});

test('Android follows the owner roughly when it refuses to precisely', async () => {
  const phone = bootPhone('android');
  const { startObserving } = phone.modules.RNCGeolocation;
  const listener = jest.fn();
  startObserving.mockImplementation(({ enableHighAccuracy }) =>
    enableHighAccuracy
      ? phone.emit('geolocationError', { code: 2 })
      : phone.emit('geolocationDidChange', {
          coords: { latitude: 51.5, longitude: -0.1 },
        }),
  );
  adapter('phoneLocator').watch(listener);
  await phone.settle();
  expect(listener).toHaveBeenLastCalledWith({ lat: 51.5, lon: -0.1 });
});

test('setting the wall clock leaves the monotonic one alone', () => {
  const clock = adapter('phoneClock');
  performance.now = () => 1234;
  jest.setSystemTime(5);
  expect([clock.wallMs(), clock.monotonicMs()]).toEqual([5, 1234]);
});
