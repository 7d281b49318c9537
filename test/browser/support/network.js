/** Makes the server unreachable for `page`. The app itself still loads, so a reload is a restart. */
export function disconnectServer(page, testServer) {
  return page.route(`${testServer.url}/**`, (route) => route.abort('internetdisconnected'));
}

export function reconnectServer(page, testServer) {
  return page.unroute(`${testServer.url}/**`);
}
