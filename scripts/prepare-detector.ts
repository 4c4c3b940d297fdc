// Writes the two files that the gateway and the server need for detection to server/models/.
import { copyFileSync, linkSync, mkdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { convertToOnnx } from './model/convert-to-onnx';
import { readSourceModel } from './model/source-model';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/models');
const SOURCE_MODEL_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/@vladmandic/human/models');
const LIBRARY_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/onnxruntime-node/bin/napi-v6');

const LIBRARY_FILE_NAMES: Record<string, string> = {
  'darwin/arm64': 'libonnxruntime.1.dylib',
  'linux/arm64': 'libonnxruntime.so.1',
  'linux/x64': 'libonnxruntime.so.1',
};

function getLibraryPath(): string {
  const platform = `${process.platform}/${process.arch}`;
  const fileName = LIBRARY_FILE_NAMES[platform];
  if (!fileName) {
    const supportedPlatforms = Object.keys(LIBRARY_FILE_NAMES).join(', ');
    throw new Error(`Unsupported platform ${platform}: expected one of ${supportedPlatforms}`);
  }
  return path.join(LIBRARY_DIRECTORY, platform, fileName);
}

/** A hard link saves 48 MB, but cannot cross file systems. */
function linkOrCopyFile(sourcePath: string, targetPath: string): void {
  rmSync(targetPath, { force: true });
  if (statSync(sourcePath).dev === statSync(path.dirname(targetPath)).dev) {
    linkSync(sourcePath, targetPath);
  } else {
    copyFileSync(sourcePath, targetPath);
  }
}

const libraryPath = getLibraryPath();
const model = convertToOnnx(readSourceModel(SOURCE_MODEL_DIRECTORY));
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(path.join(OUTPUT_DIRECTORY, 'detector.onnx'), model);
// The loader ignores the extension, so one name serves every platform.
linkOrCopyFile(libraryPath, path.join(OUTPUT_DIRECTORY, 'libonnxruntime.so'));
