import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const MODEL_PATH = path.join(SERVER_DIRECTORY, 'models/detector.onnx');
export const ONNX_RUNTIME_PATH = path.join(SERVER_DIRECTORY, 'models/libonnxruntime.so');

export type CargoProfile = 'debug' | 'release';

export function getBinaryPath(name: 'server' | 'gateway' | 'dev-s3', profile: CargoProfile) {
  const targetDirectory = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target');
  return path.join(targetDirectory, profile, `yardlight-${name}`);
}

export function getFootagePath(fileName: string) {
  return path.join(PROJECT_DIRECTORY, 'dev/footage', fileName);
}
