import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readStreamText } from 'node:stream/consumers';

import { createOverpassMachineSource } from '@/services/map/overpassMachineSource';
import { createMachine } from '@/test/support/data/createMachine';

const POSITION = { lat: 52.229_676, lon: 21.012_229 };
const HTML_BODY = '<html><body><p>Error: the server is too busy</p></body></html>';
const UNTAGGED_NODE = { type: 'node', id: 1, lat: 50.07, lon: 19.94 };

let server;
let machineSource;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  machineSource = createOverpassMachineSource(`http://127.0.0.1:${server.address().port}/`);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

async function startQuery() {
  const resultPromise = machineSource.fetchMachines(POSITION);
  const [request, response] = await once(server, 'request');
  return { resultPromise, request, response, requestBody: await readStreamText(request) };
}

async function runQuery(statusCode, responseBody) {
  const { resultPromise, response, ...requestDetails } = await startQuery();
  response.writeHead(statusCode).end(responseBody);
  return { ...requestDetails, result: await resultPromise };
}

function runJsonQuery(responseJson) {
  return runQuery(200, JSON.stringify(responseJson));
}

function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

test('posts the form-encoded query with the position rounded to 3 decimals', async () => {
  const { request, requestBody } = await runJsonQuery({ elements: [] });

  expect(request.method).toBe('POST');
  expect(request.headers['content-type']).toBe('application/x-www-form-urlencoded');
  expect(Object.fromEntries(new URLSearchParams(requestBody))).toEqual({
    data: `[out:json][timeout:9][maxsize:134217728];
(
  nw["vending"="bottle_return"](around:5000,52.23,21.012);
  nw["recycling_type"="reverse_vending_machine"](around:5000,52.23,21.012);
  nw["recycling:refund_bottles"="yes"](around:5000,52.23,21.012);
  nw["amenity"="recycling"]["name"~"butelkomat|kaucjomat|recyklomat|zwrot",i](around:5000,52.23,21.012);
  nw["amenity"="recycling"]["recycling:glass_bottles"="yes"]["operator"~"Biedronka|Lidl|Kaufland|Żabka|Netto|Aldi|Carrefour|Rossmann",i](around:5000,52.23,21.012);
  nw["shop"="supermarket"](around:5000,52.23,21.012);
);
out tags center qt;`,
  });
});

test('names the app in the User-Agent', async () => {
  const { request } = await runJsonQuery({ elements: [] });

  expect(request.headers['user-agent']).toBe('Kapsel (pl.kapsel.app)');
});

test('converts a node and its tags', async () => {
  const tags = {
    name: 'Punkt zwrotu',
    operator: 'Żabka',
    opening_hours: 'Mo-Sa 07:00-22:00',
    'addr:street': 'Długa',
    'addr:housenumber': '5',
  };

  const { result } = await runJsonQuery({ elements: [{ ...UNTAGGED_NODE, tags }] });

  const expectedMachine = createMachine({
    name: 'Punkt zwrotu',
    operator: 'Żabka',
    openingHours: 'Mo-Sa 07:00-22:00',
    address: 'Długa 5',
  });
  expect(result).toEqual({ status: 'success', machines: [expectedMachine] });
});

test('places a way at its centre', async () => {
  const way = {
    type: 'way',
    id: 7,
    center: { lat: 52.1, lon: 21.2 },
    tags: { shop: 'supermarket' },
  };

  const { result } = await runJsonQuery({ elements: [way] });

  expect(result.machines).toMatchObject([{ osmId: 'way/7', lat: 52.1, lon: 21.2 }]);
});

test('accepts an element without tags', async () => {
  const { result } = await runJsonQuery({ elements: [UNTAGGED_NODE] });

  expect(result.machines).toEqual([createMachine()]);
});

test('reports an empty result as a success', async () => {
  const { result } = await runJsonQuery({ elements: [] });

  expect(result).toEqual({ status: 'success', machines: [] });
});

test.each([429, 504, 200])('reports HTML with status %i as a refusal', async (statusCode) => {
  const { result } = await runQuery(statusCode, HTML_BODY);

  expect(result).toEqual({ status: 'refused' });
});

test('reports partial elements with a runtime error remark as a refusal', async () => {
  const remark = 'runtime error: Query timed out in "query" at line 8 after 10 seconds.';

  const { result } = await runJsonQuery({ elements: [UNTAGGED_NODE], remark });

  expect(result).toEqual({ status: 'refused' });
});

test('reports a dropped connection as unreachable', async () => {
  const { resultPromise, response } = await startQuery();

  response.destroy();

  expect(await resultPromise).toEqual({ status: 'unreachable' });
});

test('closes the connection when the body stalls for 10 seconds', async () => {
  installFakeTimers();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const { resultPromise, response } = await startQuery();
  const closePromise = once(response, 'close');
  response.writeHead(200).write('{"elements":[');
  await fetchSpy.mock.results[0].value;

  jest.advanceTimersByTime(10_000);

  expect(await resultPromise).toEqual({ status: 'unreachable' });
  await closePromise;
});

test('times out when the body promise ignores the abort, as in expo/fetch on Android', async () => {
  installFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ ok: true, text: () => new Promise(() => undefined) });
  const onResult = jest.fn();
  void machineSource.fetchMachines(POSITION).then(onResult);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onResult).toHaveBeenCalledWith({ status: 'unreachable' });
});
