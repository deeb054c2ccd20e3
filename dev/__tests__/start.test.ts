import { spawnSync } from 'node:child_process';
import { ROOT } from '../paths';

test('missing prerequisites are named in one line', () => {
  const { stderr, status } = spawnSync(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    cwd: ROOT,
    env: { PATH: '' },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toBe(
    'Install the Firebase CLI, Java, ffmpeg, and ffprobe first: see the README.\n',
  );
});
