import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const USAGE = `Usage: npm run test:routing -- <extract> <boundary>

  extract   harrisburg.osm.pbf, from test/data in github.com/valhalla/valhalla.
  boundary  An .osm.pbf file with a United States boundary around the extract.`;

const inputPaths = process.argv.slice(2);
if (inputPaths.length !== 2) {
  console.error(USAGE);
  process.exit(1);
}

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'fieldhop-routing-'));
try {
  execFileSync('tsx', ['scripts/buildRoutingTiles.ts', ...inputPaths, '--output', dataDirectory], {
    encoding: 'utf8',
  });
  const { status } = spawnSync('vitest', ['run', '--config', 'vitest.routing.config.ts'], {
    env: { ...process.env, ROUTING_DATA_DIR: dataDirectory },
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
} finally {
  rmSync(dataDirectory, { recursive: true });
}
