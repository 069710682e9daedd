// Exports the production bundles and checks them. The optional argument is the output directory.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findViolations, type Bundle } from './bundleRules';

const PLATFORMS = ['ios', 'android'];

const outputDirectory = process.argv[2] ?? 'dist';
const hasBytecodeCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles(): void {
  const exportOptions = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory],
    // As in a release build: Hermes compiles unminified code, and debug data goes to the source map.
    ...['--no-minify', '--source-maps'],
    ...(hasBytecodeCompiler ? [] : ['--no-bytecode']),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportOptions], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: 'inherit',
  });
}

function readBundle(platform: string): Bundle {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  return {
    bytecodeBytes: hasBytecodeCompiler ? statSync(bundlePath).size : null,
    sourcePaths: JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources,
  };
}

exportBundles();
for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  console.log(
    bundle.bytecodeBytes === null
      ? `${platform}: size check skipped, because Hermes has no compiler for Linux on Arm`
      : `${platform}: ${bundle.bytecodeBytes} bytes of bytecode`,
  );
  for (const violation of findViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
