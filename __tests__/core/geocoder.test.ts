import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpGeocoder } from '../../src/services/httpGeocoder';

let server;
let requests;

/** Starts a local geocoder that answers with `respond`, and gives its address. */
async function serve(respond) {
  requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}/search`;
}

const reply =
  (status, body, type = 'application/json') =>
  response =>
    response
      .writeHead(status, { 'Content-Type': type, 'Set-Cookie': 'visitor=1' })
      .end(body);
const feature = (properties, coordinates = [10.75, 59.91]) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates },
  properties,
});
const found = (...features) => reply(200, JSON.stringify({ features }));
const search = async respond =>
  createHttpGeocoder(await serve(respond)).search('oslo');

beforeAll(() => {
  // axios would otherwise send these requests to a proxy named in the environment.
  process.env.no_proxy = '127.0.0.1';
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('only the typed text is sent, and no cookie comes back', async () => {
  const typed = '北京 50% & lat=1#x+y';
  const geocoder = createHttpGeocoder(await serve(found()), {
    'User-Agent': 'Fence',
  });
  await geocoder.search('first');
  await geocoder.search(typed);

  const { method, url, headers } = requests[1];
  expect(method).toBe('GET');
  expect([...new URL(url, 'http://127.0.0.1').searchParams]).toEqual([
    ['q', typed],
  ]);
  expect(headers['user-agent']).toBe('Fence');
  expect(Object.keys(headers).sort()).toEqual([
    'accept',
    'accept-encoding',
    'connection',
    'host',
    'user-agent',
  ]);
});

test('the configured address keeps its own query', async () => {
  await createHttpGeocoder(`${await serve(found())}?format=geojson`).search(
    'oslo',
  );
  expect(requests[0].url).toBe('/search?format=geojson&q=oslo');
});

test.each([
  [{ display_name: 'Oslo, Norge', name: 'Oslo' }, 'Oslo, Norge'],
  [
    { country: 'Norway', street: 'Storgata', housenumber: '7', osm_id: 5 },
    '7, Storgata, Norway',
  ],
  [
    { name: 'Oslo', street: '', city: 'Oslo', country: 'Norway' },
    'Oslo, Norway',
  ],
  [{ display_name: null, name: 'Oslo S' }, 'Oslo S'],
  [{}, 'oslo'],
  [null, 'oslo'],
])('a place with %j is labelled %j', async (properties, label) => {
  expect(await search(found(feature(properties)))).toEqual([
    { lat: 59.91, lon: 10.75, label },
  ]);
});

test('the first five places are kept, in order', async () => {
  const features = [...'abcdefg'].map(name => feature({ name }, [1, 2, 300]));
  const places = await search(found(...features));
  expect(places.map(({ label }) => label)).toEqual([...'abcde']);
});

test('no match is an empty list, not a failure', async () => {
  expect(await search(found())).toEqual([]);
});

test.each([
  ['a refusal', reply(403, '<h1>Forbidden</h1>', 'text/html'), /403/],
  ['a rate limit', reply(429, '{"features":[]}'), /429/],
  [
    "a hotspot's sign-in page",
    reply(200, '<html>Sign in</html>', 'text/html'),
    /expected object/,
  ],
  ['a reply cut short', reply(200, '{"features":[{"geo'), /expected object/],
  [
    'JSON of another shape',
    reply(200, '[{"lat":"1","lon":"2"}]'),
    /expected object/,
  ],
  ['a place off the globe', found(feature({}, [39.9, 116.4])), /too_big/],
  ['a dropped connection', response => response.destroy(), /socket hang up/],
])('%s rejects, and is not retried', async (_, respond, why) => {
  await expect(search(respond)).rejects.toThrow(why);
  expect(requests).toHaveLength(1);
});

test('a server that never answers times out', async () => {
  const geocoder = createHttpGeocoder(await serve(() => {}), {}, 50);
  await expect(geocoder.search('oslo')).rejects.toThrow(/timeout/);
});
