import { parseOverpassResponse } from '@/domain/map/overpassResponse';

function parseNode(tags) {
  const elements = [{ type: 'node', id: 1, lat: 50, lon: 20, tags }];
  return parseOverpassResponse(JSON.stringify({ elements }));
}

test.each([
  [{ shop: 'supermarket' }, 'store'],
  [{ shop: 'supermarket', amenity: 'recycling', name: 'Lidl' }, 'store'],
  [{ shop: 'supermarket', 'recycling:refund_bottles': 'no' }, 'store'],
  [{ shop: 'supermarket', 'recycling:refund_bottles': 'yes' }, 'machine'],
  [{ shop: 'supermarket', amenity: 'recycling', name: 'BUTELKOMAT Lidl' }, 'machine'],
  [{ vending: 'bottle_return' }, 'machine'],
])('classifies %j as %s', (tags, expectedKind) => {
  expect(parseNode(tags)[0].kind).toBe(expectedKind);
});

test.each(['private', 'no'])('discards an element with access=%s', (access) => {
  expect(parseNode({ vending: 'bottle_return', access })).toEqual([]);
});

test('keeps a machine for customers', () => {
  expect(parseNode({ vending: 'bottle_return', access: 'customers' })).toHaveLength(1);
});

test.each([
  [{ 'addr:street': 'Długa', 'addr:housenumber': '5', 'addr:city': 'Kraków' }, 'Długa 5'],
  [{ 'addr:street': 'Długa' }, 'Długa'],
  [{ 'addr:place': 'Zawoja', 'addr:housenumber': '1307' }, 'Zawoja 1307'],
  [{ 'addr:housenumber': '5' }, null],
])('reads the address of %j as %s', (tags, expectedAddress) => {
  expect(parseNode(tags)[0].address).toBe(expectedAddress);
});

test('treats a blank tag as missing', () => {
  expect(parseNode({ name: ' ' })[0].name).toBeNull();
});

test('skips an element without a position and keeps the others', () => {
  const elements = [
    { type: 'way', id: 1 },
    { type: 'node', id: 2, lat: 50, lon: 20 },
  ];

  expect(parseOverpassResponse(JSON.stringify({ elements }))).toMatchObject([{ osmId: 'node/2' }]);
});

test.each(['', '{"elements":[', '{}', 'null'])('rejects the body %j', (responseBody) => {
  expect(parseOverpassResponse(responseBody)).toBeNull();
});
