import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { ConfigError } from '../../config.js';

export const CONFIG_FILE_NAME = 'valhalla.json';
export const TILE_DIRECTORY_NAME = 'tiles';
const TILE_FILE_EXTENSION = '.gph';

const engineConfigSchema = z.looseObject({ mjolnir: z.looseObject({}) });

async function readEngineConfig(dataDirectory: string): Promise<object> {
  const configText = await readFile(path.join(dataDirectory, CONFIG_FILE_NAME), 'utf8');
  const engineConfig = engineConfigSchema.parse(JSON.parse(configText));

  // Valhalla reports missing tiles as "no route", which would make every route a straight line.
  const tileDirectory = path.resolve(dataDirectory, TILE_DIRECTORY_NAME);
  const fileNames = await readdir(tileDirectory, { recursive: true });
  if (!fileNames.some((fileName) => fileName.endsWith(TILE_FILE_EXTENSION))) {
    throw new Error(`${tileDirectory} holds no ${TILE_FILE_EXTENSION} file`);
  }

  return {
    ...engineConfig,
    // The stored path is that of the machine that built the tiles.
    mjolnir: { ...engineConfig.mjolnir, tile_dir: tileDirectory },
    // Valhalla's log lines can hold a request's coordinates.
    logging: { type: '' },
  };
}

/** Checks the output of `npm run routing:build`, and returns Valhalla's configuration for it. */
export function loadEngineConfig(dataDirectory: string): Promise<object> {
  return readEngineConfig(dataDirectory).catch((error: Error) => {
    throw new ConfigError(
      `ROUTING_DATA_DIR (${dataDirectory}) must hold the output of \`npm run routing:build\`: ${error.message}`,
    );
  });
}
