import { App } from '@milepost/app/src/App';
import { persistor, store } from '@milepost/app/src/store';
import { setEdition } from '@milepost/app/src/store/preferencesSlice';
import { endSession, setSession } from '@milepost/app/src/store/sessionSlice';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { ListMap } from '../../standIns/ListMap.js';

configure({ asyncUtilTimeout: 30_000 });

// Replies from a real server arrive outside act(), which React reports in tests only.
const ACT_WARNING_PATTERN = /not wrapped in act/;

/** Fails any test of this file during which the app logs an error, such as a React warning. */
export function failOnConsoleErrors() {
  let errorSpy;
  beforeEach(() => {
    errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    errorSpy.mockClear();
  });
  afterEach(() => {
    expect(errorSpy.mock.calls.filter(([message]) => !ACT_WARNING_PATTERN.test(message))).toEqual(
      [],
    );
  });
}

export async function renderApp({ serverUrl, account, edition = null }) {
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
  store.dispatch(endSession());
  store.dispatch(setEdition(edition));
  if (account) store.dispatch(setSession(account));
  render(<App serverUrl={serverUrl} MapView={ListMap} />);
}

/** Resolves to the `navigation` prop of the mounted `ScreenComponent`. */
export function findNavigation(ScreenComponent) {
  return waitFor(() => screen.UNSAFE_getByType(ScreenComponent).props.navigation);
}

export async function navigateFrom(ScreenComponent, routeName, params) {
  const navigation = await findNavigation(ScreenComponent);
  await act(async () => navigation.navigate(routeName, params));
}

/** Such a string crashes a phone, while a browser and the test renderer accept it. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

export async function expectScreenWithText(text) {
  expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
}
