import { execFileSync } from 'node:child_process';
import { accessSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { CONFIG_FILE_NAME, TILE_DIRECTORY_NAME } from '../src/modules/routing/routingData.js';

const USAGE = `Usage: npm run routing:build -- <extract> [<boundary>] [--output <directory>]

  extract   An OpenStreetMap extract (.osm.pbf) of the service area.
  boundary  An .osm.pbf file with the country's whole boundary, if the extract lacks it.
            Without a boundary, Valhalla assumes left-hand traffic.
  --output  Defaults to backend/routing-data.

Needs python3 and the optional package @valhallajs/valhallajs.`;

interface BuildPaths {
  extractPath: string;
  boundaryPath: string;
  outputDirectory: string;
}

/** npm runs a script in backend/, and keeps the caller's directory in INIT_CWD. */
function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

function parseBuildPaths(): BuildPaths {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string', default: path.resolve('routing-data') } },
  });
  const [extract, boundary] = positionals;
  if (extract === undefined || positionals.length > 2) {
    throw new Error(USAGE);
  }
  return {
    extractPath: resolveArgumentPath(extract),
    boundaryPath: resolveArgumentPath(boundary ?? extract),
    outputDirectory: resolveArgumentPath(values.output),
  };
}

function readValhallaOutput(commandArguments: string[]): string {
  return execFileSync('valhalla', commandArguments, { encoding: 'utf8' }).trim();
}

function buildTiles({ extractPath, boundaryPath, outputDirectory }: BuildPaths): void {
  accessSync(extractPath);
  accessSync(boundaryPath);
  const adminDatabasePath = path.join(outputDirectory, 'admins.sqlite');
  const engineConfig = readValhallaOutput([
    'build_config',
    `--mjolnir-tile-dir=${path.join(outputDirectory, TILE_DIRECTORY_NAME)}`,
    `--mjolnir-admin=${adminDatabasePath}`,
    // These default to files under /data/valhalla, which would take precedence over the tiles.
    '--mjolnir-tile-extract=',
    '--mjolnir-traffic-extract=',
  ]);

  // The config file gets its name last, so that the backend refuses an interrupted build.
  const configPath = path.join(outputDirectory, CONFIG_FILE_NAME);
  const pendingConfigPath = `${configPath}.pending`;
  mkdirSync(outputDirectory, { recursive: true });
  rmSync(configPath, { force: true });
  writeFileSync(pendingConfigPath, engineConfig);

  // The `valhalla` wrapper exits with 0 when a signal kills a tool, so the tools run directly.
  const toolDirectory = readValhallaOutput(['print_bin_path']);
  function runTool(toolName: string, inputPath: string): void {
    execFileSync(path.join(toolDirectory, toolName), ['--config', pendingConfigPath, inputPath], {
      cwd: outputDirectory,
      stdio: 'inherit',
    });
  }
  runTool('valhalla_build_admins', boundaryPath);
  runTool('valhalla_build_tiles', extractPath);

  rmSync(adminDatabasePath);
  renameSync(pendingConfigPath, configPath);
}

try {
  const paths = parseBuildPaths();
  buildTiles(paths);
  console.log(`\nThe tiles are built. Set ROUTING_DATA_DIR=${paths.outputDirectory}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
