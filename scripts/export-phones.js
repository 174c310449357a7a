import { execSync } from 'node:child_process';

if (!process.env.EXPO_PUBLIC_API_URL) {
  console.error('EXPO_PUBLIC_API_URL is not set: set it to the address of the Dochak server.');
  process.exit(1);
}

// The Hermes compiler has no binary for Linux on Arm.
const bytecodeOption =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

execSync(
  `expo export --platform ios --platform android --output-dir dist/phones ${bytecodeOption}`,
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
