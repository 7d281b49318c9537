import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { findFreePort, ROOT_DIRECTORY, startDevelopmentServer } from './developmentServer.js';
import { DEFAULT_EXPO_PORT, startExpo } from './expoProcess.js';
import { runCommand } from './runCommand.js';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

await runCommand(async () => {
  const lanAddress = process.argv[2] ?? findLanAddress();
  if (!lanAddress)
    throw new Error('This computer has no LAN address. Connect it to the network of the phone.');
  const serverUrl = `http://${lanAddress}:${await startDevelopmentServer(lanAddress)}`;

  console.log(`
The server is at ${serverUrl}, open to your network. The test logins are in dev/README.md.
Scan the QR code below with a phone that has Expo Go.
If the phone cannot reach that address, name another: npm run dev:phone -- ADDRESS
`);
  startExpo({
    projectDirectory: path.join(ROOT_DIRECTORY, 'app'),
    expoArguments: ['--go', '--port', String(await findFreePort(DEFAULT_EXPO_PORT))],
    environment: { EXPO_PUBLIC_API_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    stdio: 'inherit',
  });
});
