import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'build/bundles';

export const MAX_BYTECODE_SIZE_BYTES = 4_500_000;

function readOutputJson(fileName: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

/** Builds the Hermes bundles with separate source maps, as release builds do, and describes them. */
export function exportBundles() {
  runExpo(['export', '--source-maps', '--dump-assetmap', '--output-dir', OUTPUT_DIRECTORY]);
  const { fileMetadata } = readOutputJson('metadata.json');
  const assets = Object.values<{ name: string; type: string }>(readOutputJson('assetmap.json'));
  return {
    fontNames: assets.filter(({ type }) => type === 'ttf').map(({ name }) => name),
    bundles: ['ios', 'android'].map((platform) => {
      const bundlePath: string = fileMetadata[platform].bundle;
      const sourcePaths: string[] = readOutputJson(`${bundlePath}.map`).sources;
      return {
        platform,
        sourcePaths,
        sizeBytes: statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size,
      };
    }),
  };
}
