// Builds and checks the release JavaScript of both platforms. It needs no Android or Apple SDK.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleErrors, formatMegabytes } from './bundle-checks';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'out', 'bundles');

/** These bundles are never installed, so a reserved example domain serves as the default. */
const API_URL = process.env.SIDETOWEL_API_URL ?? 'https://sidetowel.example';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName: string, filePath: string): string {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, SIDETOWEL_API_URL: API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildJavaScript(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = HERMESC_PATHS[process.platform] ?? 'hermesc/linux64-bin/hermesc';
  runCommand(resolvePackageFile('hermes-compiler', compilerPath), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function listSourcePaths(bundlePath: string): string[] {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  return sourceMap.sources.map(sourcePath => path.relative(PROJECT_DIRECTORY, sourcePath));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildJavaScript(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const byteCount = statSync(bundlePath).size;
  const bytecodeSize = formatMegabytes(statSync(bytecodePath).size);
  console.log(`${platform}: JavaScript ${formatMegabytes(byteCount)}, bytecode ${bytecodeSize}`);

  for (const message of findBundleErrors({ byteCount, sourcePaths: listSourcePaths(bundlePath) })) {
    console.error(`${platform}: ${message}`);
    process.exitCode = 1;
  }
}
