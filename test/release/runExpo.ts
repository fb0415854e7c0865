import { execFileSync } from 'node:child_process';

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function runExpo(commandArguments: string[], projectDirectory = '.') {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  });
}
