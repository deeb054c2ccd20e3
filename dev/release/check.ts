// npm run check:bundles
import { runCommand } from '../run-command';
import { buildRelease, MAX_BYTECODE_MB, PLATFORMS } from './release-bundle';

runCommand(async () => {
  for (const platform of PLATFORMS) {
    const { bytecodeMb, devTraces } = await buildRelease(platform);
    console.log(
      `${platform}: ${bytecodeMb.toFixed(2)} MB of bytecode, of ${MAX_BYTECODE_MB} allowed`,
    );
    if (bytecodeMb > MAX_BYTECODE_MB) throw new Error(`The ${platform} release is too large.`);
    if (devTraces.length > 0)
      throw new Error(`The ${platform} release holds ${devTraces.join(', ')}.`);
  }
});
