// The fixture is AsyncStorage as format version 1 writes it. A new format needs a migration that
// keeps these tests passing; never regenerate the fixture.
import { CustomerTabs } from '@milepost/app/src/navigation/CustomerTabs';
import { App } from '@milepost/app/src/App';
import { persistor, store } from '@milepost/app/src/store';
import { render, screen, waitFor } from '@testing-library/react-native';
import { PERSISTED_STATE_KEY } from '../support/persistedState.js';
import deviceStorage from './support/deviceStorageVersion1.json';
import { disconnectNetwork, UNUSED_SERVER_URL } from './support/network.js';
import { expectScreenWithText, navigateFrom } from './support/renderApp.js';

// The store reads the device as it is imported, so the mock starts with the fixture in it.
jest.mock('@react-native-async-storage/async-storage', () => {
  const storage = require('@react-native-async-storage/async-storage/jest/async-storage-mock');
  storage.multiSet(Object.entries(require('./support/deviceStorageVersion1.json')));
  return storage;
});

const PENDING_ORDER_ID = '4ec7146b-fc8c-4e7b-b506-868e7b07fff4';
const CAR_ID = '27d5fe0f-238b-4058-9a78-6c8bf9f4c6cc';

async function openScreenOffline(routeName, params) {
  disconnectNetwork();
  render(<App serverUrl={UNUSED_SERVER_URL} />);
  await navigateFrom(CustomerTabs, routeName, params);
}

test.each(Object.entries(JSON.parse(deviceStorage[PERSISTED_STATE_KEY])))(
  'the stored %s state is restored whole',
  async (sliceName, json) => {
    await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));

    expect(store.getState()[sliceName]).toEqual(JSON.parse(json));
  },
);

test.each([
  ['OrderDetail', '786 710', { orderId: PENDING_ORDER_ID }],
  ['Tabs', 'Write a review', { screen: 'Orders' }],
  ['Tabs', 'Bayside Car Care', { screen: 'Shops' }],
  ['OfferList', 'Hand wash and wax', { kind: 'vehicle' }],
  ['CarDetail', 'Hand wash and wax', { carId: CAR_ID }],
  ['Addresses', 'Li Wei', {}],
  ['NewsList', 'Holiday check', {}],
])('%s shows the stored "%s" offline', async (routeName, expectedText, params) => {
  await openScreenOffline(routeName, params);

  await expectScreenWithText(expectedText);
});

test('a stored draft fills its form', async () => {
  await openScreenOffline('Mailing');

  expect(await screen.findByDisplayValue('Ring the bell')).toBeOnTheScreen();
});
