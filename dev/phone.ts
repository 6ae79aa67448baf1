import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { runStack } from './runStack';
import { ROOT, ensureWebBuilds } from './webBuilds';

const lanAddress =
  process.env.LAN_ADDRESS ||
  Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
if (!lanAddress) {
  console.error(
    'This machine is on no network. Join the phone’s Wi-Fi, or set LAN_ADDRESS.',
  );
  process.exit(1);
}

ensureWebBuilds();
const { PUBLIC_URL } = (await runStack(lanAddress)).server.context.settings;
console.log(
  `On a phone in the same network, scan the code below with Expo Go, or open ${PUBLIC_URL}/app/\n`,
);

spawn('npm start -- --lan', {
  cwd: path.join(ROOT, 'mobile'),
  shell: true,
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_PUBLIC_API_URL: PUBLIC_URL,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  },
}).on('exit', () => process.kill(process.pid, 'SIGTERM'));
