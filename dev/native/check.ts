import { runCommand } from '../run-command';
import { autolinkingFaults } from './autolinking';
import { codegenFaults } from './codegen';
import { xcodeProjectFaults } from './xcode-project';

// What can be known of the native projects without Xcode or the Android SDK.
runCommand(async () => {
  const faults = [...xcodeProjectFaults(), ...autolinkingFaults(), ...codegenFaults()];
  if (faults.length > 0) throw new Error(faults.join('\n'));
});
