import { Navigation } from '@milepost/app/src/navigation';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';
import { disconnectNetwork, UNUSED_SERVER_URL } from './support/network.js';
import { renderApp } from './support/renderApp.js';

jest.mock('@milepost/app/src/navigation', () => ({ Navigation: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const ENTRY_KEY = 'query:1:anonymous:["cities"]';
const ENTRY_JSON = '{"queryKey":["cities"],"data":{"items":[]},"updatedAt":1}';

beforeEach(async () => {
  disconnectNetwork();
  SplashScreen.hide.mockClear();
  await AsyncStorage.setItem(ENTRY_KEY, ENTRY_JSON);
});

async function renderCrashedApp({ isOnline }) {
  onlineManager.setOnline(isOnline);
  Navigation.mockImplementation(() => {
    throw new Error('Render failure injected by the test');
  });
  await renderApp({ serverUrl: UNUSED_SERVER_URL });
  await screen.findByText('Something went wrong');
}

function reopenApp() {
  Navigation.mockImplementation(() => <Text>First screen</Text>);
  fireEvent.press(screen.getByText('Reopen Milepost'));
  return screen.findByText('First screen');
}

test('a crash at launch hides the splash screen', async () => {
  await renderCrashedApp({ isOnline: true });

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('reopening online deletes the saved cache', async () => {
  await renderCrashedApp({ isOnline: true });

  await reopenApp();

  expect(await AsyncStorage.getItem(ENTRY_KEY)).toBeNull();
});

test('reopening offline keeps the saved cache', async () => {
  await renderCrashedApp({ isOnline: false });

  await reopenApp();

  expect(await AsyncStorage.getItem(ENTRY_KEY)).toBe(ENTRY_JSON);
});

test('the app reopens although the saved cache cannot be deleted', async () => {
  await renderCrashedApp({ isOnline: true });
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  expect(await reopenApp()).toBeOnTheScreen();
});
