/** Makes the server unreachable for `page`. The app itself still loads, so a reload is a restart. */
export function disconnectServer(page, testServer) {
  return page.route(`${testServer.url}/**`, (route) => route.abort('internetdisconnected'));
}

export function reconnectServer(page, testServer) {
  return page.unroute(`${testServer.url}/**`);
}

export function interceptNextPost(page, path, handleRoute) {
  let isIntercepted = false;
  return page.route(`**/api/v1${path}`, (route) => {
    if (isIntercepted || route.request().method() !== 'POST') return route.fallback();
    isIntercepted = true;
    return handleRoute(route);
  });
}

/** The next POST to `path` reaches the server, but its reply never reaches `page`. */
export function dropNextReply(page, path) {
  return interceptNextPost(page, path, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
}
