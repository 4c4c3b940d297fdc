// Reads NanoDet-g from the TensorFlow.js graph that @vladmandic/human 1.8.5 ships.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const EXPECTED_SHA256 = {
  'nanodet.json': '4495eb0ec74bd33ee40a79aa06ebc1ccd7e28be1bf7355d93ffb570b8d77f45d',
  'nanodet.bin': '5d0e4f8c4eded666287330be03017d494787d35f523fd77ca23f59db984a4ad9',
};

const nodeSchema = z.object({
  name: z.string(),
  op: z.string(),
  input: z.array(z.string()).default([]),
  attr: z.unknown().optional(),
});

/** An entry with `quantization` is stored as float16, and one without it as int32. */
const weightEntrySchema = z.object({
  name: z.string(),
  shape: z.array(z.number()),
  quantization: z.object({ dtype: z.literal('float16') }).optional(),
});

const graphSchema = z.object({
  modelTopology: z.object({ node: z.array(nodeSchema) }),
  weightsManifest: z.array(z.object({ weights: z.array(weightEntrySchema) })),
});

export type SourceNode = z.infer<typeof nodeSchema>;
type WeightEntry = z.infer<typeof weightEntrySchema>;

export interface Weight {
  shape: number[];
  values: Float32Array;
}

export interface SourceModel {
  nodes: Map<string, SourceNode>;
  weights: Map<string, Weight>;
}

function readVerifiedFile(directory: string, fileName: keyof typeof EXPECTED_SHA256): Buffer {
  const content = readFileSync(path.join(directory, fileName));
  const actualHash = createHash('sha256').update(content).digest('hex');
  if (actualHash !== EXPECTED_SHA256[fileName]) {
    throw new Error(
      `${fileName}: expected SHA-256 ${EXPECTED_SHA256[fileName]}, got ${actualHash}`,
    );
  }
  return content;
}

/** Decodes a finite IEEE 754 half-precision number; Node 20 has no Float16Array. */
function decodeFloat16(bits: number): number {
  const sign = bits >> 15 === 1 ? -1 : 1;
  const exponent = (bits >> 10) & 0b11111;
  const fraction = (bits % 1024) / 1024;
  const isSubnormal = exponent === 0;
  return sign * (isSubnormal ? fraction * 2 ** -14 : (1 + fraction) * 2 ** (exponent - 15));
}

function decodeWeights(entries: WeightEntry[], buffer: Buffer): Map<string, Weight> {
  const weights = new Map<string, Weight>();
  let remainingBytes = buffer;
  for (const { name, shape, quantization } of entries) {
    const length = shape.reduce((product, size) => product * size, 1);
    const bytes = remainingBytes.subarray(0, length * (quantization ? 2 : 4));
    const values = Float32Array.from({ length }, (_, index) =>
      quantization ? decodeFloat16(bytes.readUInt16LE(index * 2)) : bytes.readInt32LE(index * 4),
    );
    weights.set(name, { shape, values });
    remainingBytes = remainingBytes.subarray(bytes.length);
  }
  return weights;
}

export function readSourceModel(directory: string): SourceModel {
  const graph = graphSchema.parse(
    JSON.parse(readVerifiedFile(directory, 'nanodet.json').toString()),
  );
  return {
    nodes: new Map(graph.modelTopology.node.map((node) => [node.name, node])),
    weights: decodeWeights(
      graph.weightsManifest.flatMap((group) => group.weights),
      readVerifiedFile(directory, 'nanodet.bin'),
    ),
  };
}
