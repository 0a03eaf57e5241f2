import { findMachineIssuer, getMachineTitle } from '@/domain/map/machineIdentity';
import { createMachine } from '@/test/support/data/createMachine';

test.each([
  [{ name: 'Butelkomat', brand: 'Tomra', operator: 'Lidl' }, 'Butelkomat'],
  [{ brand: 'Tomra', operator: 'Lidl' }, 'Tomra'],
  [{ operator: 'Lidl' }, 'Lidl'],
  [{}, null],
])('the title of %j is %s', (fields, expectedTitle) => {
  expect(getMachineTitle(createMachine(fields))).toBe(expectedTitle);
});

test.each([
  [{ name: 'Carrefour Express' }, 'carrefour'],
  [{ name: 'Butelkomat', brand: 'Tomra', operator: 'Lidl sp. z o.o. sp. k.' }, 'lidl'],
  [{ brand: 'ŻABKA' }, 'zabka'],
  [{ operator: 'Jerónimo Martins Polska S.A.' }, 'biedronka'],
  [{ name: 'Delikatesy Vivaldi' }, 'other'],
])('the network of %j is %s', (fields, expectedNetworkId) => {
  expect(findMachineIssuer(createMachine(fields)).networkId).toBe(expectedNetworkId);
});

test.each([
  { kind: 'store', name: 'Dino Market', brand: 'Dino', operator: 'Dino Polska S.A.' },
  { kind: 'machine', name: 'Butelkomat', brand: 'Tomra', operator: 'Dino' },
])('finds the chain of a $kind outside the built-in networks', (fields) => {
  expect(findMachineIssuer(createMachine(fields)).customStore).toBe('Dino');
});

test('finds no issuer without tags', () => {
  expect(findMachineIssuer(createMachine())).toBeNull();
});
