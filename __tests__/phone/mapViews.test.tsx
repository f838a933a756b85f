import { bootPhone, SYSTEMS } from './native/bootPhone';

const A = { lat: 51.5, lon: -0.1 };
const B = { lat: 51.501, lon: -0.1 };
const C = { lat: 51.501, lon: -0.101 };
const EMPTY = { fence: null, dog: null, owner: null, handles: [] };
const latLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });
const fenceOf = outline => ({ outline, colour: '#10B981' });

let phone, library, commands, ref;

function start(os) {
  phone = bootPhone(os);
  require('react-native').UIManager.hasViewManagerConfig.mockReturnValue(true);
  // eslint-disable-next-line @react-native/no-deep-imports -- commands to native views leave from here
  const renderer = require('react-native/Libraries/ReactNative/RendererProxy');
  commands = jest.spyOn(renderer, 'dispatchCommand').mockImplementation();
  library = require('@testing-library/react-native/pure');
  ref = { current: null };
}

const sent = name =>
  commands.mock.calls.filter(call => call[1] === name).map(call => call[2]);
const nativeViews = pattern =>
  library.screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && pattern.test(type),
  );
/** Fires an event from a native view, through the library's JavaScript. */
const fire = (view, handler, nativeEvent = {}) =>
  library.act(async () => view.props[handler]({ nativeEvent }));

afterEach(() => library.cleanup());

describe.each(SYSTEMS)("Google's map on %s", os => {
  let onEvent, onUnavailable;
  const map = () => nativeViews(/MapView$/)[0];
  const wait = ms => library.act(() => jest.advanceTimersByTime(ms));

  function view(scene, isSatellite = false) {
    const { GoogleView } = require('../../src/components/maps/GoogleView');
    const props = { ref, isSatellite, onEvent, onUnavailable };
    return (
      <GoogleView
        {...props}
        scene={{ ...EMPTY, ...scene }}
        initialCamera={{ centre: A, zoom: 17 }}
      />
    );
  }

  async function showReady(scene, isSatellite) {
    library.render(view(scene, isSatellite));
    await fire(map(), 'onMapReady');
  }

  beforeEach(() => {
    start(os);
    onEvent = jest.fn();
    onUnavailable = jest.fn();
  });

  test('gives up after 10 s in the foreground without a load', async () => {
    await showReady({});
    await phone.setAppState('background');
    wait(60_000);
    await phone.setAppState('active');
    wait(9999);
    expect(onUnavailable).not.toHaveBeenCalled();
    wait(1);
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('stays once it has loaded', async () => {
    await showReady({});
    await fire(map(), 'onMapLoaded');
    wait(60_000);
    expect(onUnavailable).not.toHaveBeenCalled();
    expect(onEvent).toHaveBeenCalledWith({ type: 'tiles', areShown: true });
  });

  test('uses the satellite layer without the shifted roads', async () => {
    await showReady({}, true);
    expect(map().props.mapType).toBe('satellite');
  });

  test('draws a circle in metres', async () => {
    await showReady({
      fence: fenceOf({ shape: 'circle', centre: A, radiusM: 30.48 }),
    });
    expect(nativeViews(/Circle$/).map(({ props }) => props)).toMatchObject([
      { center: latLng(A), radius: 30.48, fillColor: '#10B98129' },
    ]);
  });

  test.each([
    [[], 0, 0],
    [[A], 0, 0],
    [[A, B], 1, 0],
    [[A, B, C], 0, 1],
  ])('draws a polygon as it grows (%#)', async (vertices, lines, polygons) => {
    await showReady({ fence: fenceOf({ shape: 'polygon', vertices }) });
    expect(nativeViews(/Polyline$/)).toHaveLength(lines);
    expect(nativeViews(/Polygon$/)).toHaveLength(polygons);
  });

  test("redraws the dog's label when it changes", async () => {
    const dog = { at: A, headingDeg: 90, accuracyM: 4, colour: '#10B981' };
    await showReady({ dog: { ...dog, label: '1 s ago' } });
    commands.mockClear();
    library.screen.rerender(view({ dog: { ...dog, label: '2 s ago' } }));
    expect(library.screen.queryByText('2 s ago')).not.toBeNull();
    expect(sent('redraw')).toHaveLength(1);
  });

  test('reports taps, long presses and dropped handles, but no press on a marker', async () => {
    await showReady({ handles: [A, B] });
    const coordinate = latLng(C);
    await fire(map(), 'onPress', { coordinate, action: 'press' });
    await fire(map(), 'onPress', { coordinate, action: 'marker-press' });
    await fire(map(), 'onLongPress', { coordinate });
    await fire(nativeViews(/Marker$/)[1], 'onDragEnd', { coordinate });
    expect(onEvent.mock.calls.flat()).toEqual([
      { type: 'tap', at: C },
      { type: 'longPress', at: C },
      { type: 'handleDropped', index: 1, at: C },
    ]);
  });

  test('keeps an early move until it is ready', async () => {
    library.render(view({}));
    ref.current.moveTo({ centre: B, zoom: 15 });
    expect(sent('animateCamera')).toEqual([]);
    await fire(map(), 'onMapReady');
    expect(
      sent('animateCamera').map(([json]) => JSON.parse(json)),
    ).toMatchObject([{ center: latLng(B), zoom: 15 }]);
  });

  test('reports where a move ended, unless it cannot be read', async () => {
    await showReady({});
    phone.modules.RNMapsAirModule.getCamera
      .mockRejectedValueOnce(new Error('No such view'))
      .mockResolvedValueOnce({ center: latLng(B), zoom: 16 });
    await fire(map(), 'onRegionChangeComplete');
    await fire(map(), 'onRegionChangeComplete');
    expect(onEvent.mock.calls.flat()).toEqual([
      { type: 'cameraMoved', camera: { centre: B, zoom: 16 } },
    ]);
  });
});

describe('the page frame', () => {
  let onMessage;
  const webView = () => nativeViews(/WebView$/)[0];

  beforeEach(() => {
    start('ios');
    onMessage = jest.fn();
    const { PageFrame } = require('../../src/components/maps/PageFrame');
    library.render(<PageFrame ref={ref} html="<p>" onMessage={onMessage} />);
  });

  test('passes any text both ways', async () => {
    const text = `'"); alert(1); \\ \n 旺财`;
    const page = { MessageEvent, window: new EventTarget() };
    const heard = [];
    page.window.addEventListener('message', ({ data }) => heard.push(data));
    ref.current.post(text);
    require('node:vm').runInNewContext(sent('injectJavaScript')[0][0], page);
    await fire(webView(), 'onMessage', { data: text });
    expect(heard).toEqual([text]);
    expect(onMessage.mock.calls).toEqual([[text]]);
  });

  test('loads its page and follows no link', async () => {
    for (const url of [
      webView().props.newSource.baseUrl,
      'https://tiles.example/',
    ]) {
      await fire(webView(), 'onShouldStartLoadWithRequest', {
        url,
        lockIdentifier: 1,
      });
    }
    const { calls } =
      phone.modules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock;
    expect(calls.map(([mayLoad]) => mayLoad)).toEqual([true, false]);
    expect(require('react-native').Linking.canOpenURL).not.toHaveBeenCalled();
  });

  test('is replaced when its process is killed', async () => {
    const killed = webView().instance ?? webView().parent.instance;
    await fire(webView(), 'onContentProcessDidTerminate');
    expect((webView().instance ?? webView().parent.instance) === killed).toBe(
      false,
    );
  });
});
