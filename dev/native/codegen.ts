import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { ANDROID_MAIN, APP, filesUnder, IOS, reactNative } from './app';

const IOS_ONLY = ['Courier'];

function readNamed(folder: string, name: string): string {
  const file = filesUnder(folder, /./).find((path) => basename(path) === name);
  if (!file) throw new Error(`There is no ${name} under ${folder}.`);
  return readFileSync(file, 'utf8');
}

/** Each `- (void)` method's signature, without white space. */
function objectiveCMethods(source: string): string[] {
  return (source.match(/^- \(void\)[^;{]+/gm) ?? []).map((method) => method.replace(/\s/g, ''));
}

function missingOnIos(module: string, generated: string): string[] {
  const header = readNamed(join(generated, 'build'), 'ShowfinchSpecs.h');
  const protocol = header.match(`@protocol Native${module}Spec[^@]+@end`)?.[0];
  if (!protocol) return [`Codegen made no protocol for ${module}.`];
  const written = objectiveCMethods(readNamed(join(IOS, 'Showfinch'), `${module}Module.mm`));
  return objectiveCMethods(protocol)
    .filter((method) => !written.includes(method))
    .map((method) => `${module}Module.mm lacks ${method}`);
}

function missingOnAndroid(module: string, generated: string): string[] {
  if (IOS_ONLY.includes(module)) return [];
  const spec = readNamed(generated, `Native${module}Spec.java`);
  const written = readNamed(ANDROID_MAIN, `${module}Module.kt`);
  return (spec.match(/(?<=abstract void )\w+/g) ?? [])
    .filter((method) => !written.includes(`override fun ${method}(`))
    .map((method) => `${module}Module.kt lacks ${method}`);
}

/** Codegen must accept the specs, and each module must have the methods generated for it. */
export function codegenFaults(): string[] {
  const generated = mkdtempSync(join(tmpdir(), 'showfinch-codegen-'));
  try {
    reactNative('codegen', '--platform', 'all', '--outputPath', generated);
    return filesUnder(join(APP, 'specs'), /^Native/)
      .map((spec) => basename(spec, '.ts').replace('Native', ''))
      .flatMap((name) => [...missingOnIos(name, generated), ...missingOnAndroid(name, generated)]);
  } finally {
    rmSync(generated, { recursive: true, force: true });
  }
}
