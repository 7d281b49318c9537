import {
  expectScreenWithText,
  failOnConsoleErrors,
  findNavigation,
  navigateFrom,
  renderApp,
} from './renderApp.js';

/** Declares a test for each `[routeName, expectedText, getParams?]`, and requires one per route. */
export function testScreens({ fixtures, edition, TabsComponent }, screenCases) {
  failOnConsoleErrors();
  beforeEach(() =>
    renderApp({ serverUrl: fixtures.serverUrl, account: fixtures[edition], edition }),
  );

  for (const [routeName, expectedText, getParams] of screenCases) {
    test(`${routeName} renders "${expectedText}"`, async () => {
      await navigateFrom(TabsComponent, routeName, getParams?.());
      await expectScreenWithText(expectedText);
    });
  }

  test(`every ${edition} route has a case`, async () => {
    const { routeNames } = (await findNavigation(TabsComponent)).getState();
    expect(new Set(screenCases.map(([routeName]) => routeName))).toEqual(new Set(routeNames));
  });
}
