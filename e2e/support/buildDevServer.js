import { execFileSync } from 'node:child_process';

import { DEV_SERVER_BINARY, SERVER_DIRECTORY } from './devServer';

export default function buildDevServer() {
  execFileSync('go', ['build', '-o', DEV_SERVER_BINARY, './dev/devserver'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
}
