import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { setUpFixtureServer } from './support/fixtureServer.js';
import { renderApp } from './support/renderApp.js';

const fixtures = setUpFixtureServer();

test('a tap on the selected tab scrolls its screen to the top', async () => {
  await renderApp({
    serverUrl: fixtures.serverUrl,
    account: fixtures.customer,
    edition: 'customer',
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Me' }));
  await screen.findByText('Sign out');
  ScrollView.prototype.scrollTo.mockClear();

  fireEvent.press(screen.getByRole('tab', { name: 'Me' }));

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true }),
  );
});
