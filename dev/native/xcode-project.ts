import {
  PBXCopyFilesBuildPhase,
  PBXFileReference,
  PBXNativeTarget,
  XcodeProject,
} from '@bacons/xcode';
import { join, relative } from 'node:path';
import { filesUnder, IOS } from './app';

const APP_TARGET = 'Showfinch';
const FOLDERS_BY_TARGET = {
  [APP_TARGET]: ['Showfinch', 'SharedWithBroadcast', 'SharedWithLiveActivity'],
  Broadcast: ['Broadcast', 'SharedWithBroadcast'],
  LiveActivity: ['LiveActivity', 'SharedWithLiveActivity'],
};
const BUILT_FILE = /\.(swift|mm?|xcassets|xcprivacy)$/;

function fileFaults(target: PBXNativeTarget, folders: string[]): string[] {
  const onDisk = folders.flatMap((folder) => filesUnder(join(IOS, folder), BUILT_FILE));
  const listed = [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap((phase) => phase.props.files)
    .map((file) => file.props.fileRef)
    .filter((reference) => PBXFileReference.is(reference))
    .map((reference) => reference.getRealPath());
  const fault = (verb: string) => (path: string) =>
    `The ${target.props.name} target ${verb} ${relative(IOS, path)}.`;

  return [
    ...onDisk.filter((path) => !listed.includes(path)).map(fault('does not list')),
    ...listed.filter((path) => !onDisk.includes(path)).map(fault('should not list')),
  ];
}

function isEmbedded(extension: PBXNativeTarget, app: PBXNativeTarget): boolean {
  return app.props.buildPhases
    .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .flatMap((phase) => phase.props.files)
    .some((file) => file.props.fileRef === extension.props.productReference);
}

/** Each target must build exactly the files of its folders, and the app must carry the others. */
export function xcodeProjectFaults(): string[] {
  const project = XcodeProject.open(join(IOS, 'Showfinch.xcodeproj/project.pbxproj'));

  function targetNamed(name: string): PBXNativeTarget {
    const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
    if (!target || !PBXNativeTarget.is(target)) throw new Error(`There is no ${name} target.`);
    return target;
  }

  return Object.entries(FOLDERS_BY_TARGET).flatMap(([name, folders]) => {
    const faults = fileFaults(targetNamed(name), folders);
    if (name !== APP_TARGET && !isEmbedded(targetNamed(name), targetNamed(APP_TARGET))) {
      faults.push(`The app does not embed ${name}.`);
    }
    return faults;
  });
}
