// Static int8 quantization in ONNX's QDQ format: when it loads the model, ONNX Runtime fuses
// DequantizeLinear, an operator and QuantizeLinear into one integer operator.
import type { Range } from './activation-ranges';
import type { OnnxGraph } from './onnx-graph';
import type { Weight } from './source-model';

/** Weights have 7 bits: 8 bits saturate the 16-bit sums of x86 processors without VNNI. */
const MAX_QUANTIZED_WEIGHT = 63;
const MAX_QUANTIZED_ACTIVATION = 255;

export interface ConvolutionWeights {
  /** The output channel is the first dimension. */
  kernel: Weight;
  bias: Weight;
}

export function addQuantizedActivation(
  graph: OnnxGraph,
  name: string,
  [minimum, maximum]: Range,
): { name: string; scale: number } {
  const scale = Math.fround((maximum - minimum) / MAX_QUANTIZED_ACTIVATION);
  const parameters = [
    graph.addInitializer(`${name}/scale`, [], Float32Array.of(scale)),
    graph.addInitializer(`${name}/zero_point`, [], Uint8Array.of(Math.round(-minimum / scale))),
  ];
  const quantized = graph.addNode('QuantizeLinear', [name, ...parameters], `${name}/quantized`);
  return {
    name: graph.addNode('DequantizeLinear', [quantized, ...parameters], `${name}/dequantized`),
    scale,
  };
}

function addQuantizedWeight(
  graph: OnnxGraph,
  name: string,
  { shape, values }: Weight,
  channelScales: Float32Array,
  IntegerArray: Int8ArrayConstructor | Int32ArrayConstructor,
): string {
  const channelCount = channelScales.length;
  const integers = Array.from(channelScales).flatMap((scale, channel) =>
    Array.from(getChannel(values, channel, channelCount), (value) => Math.round(value / scale)),
  );
  const inputs = [
    graph.addInitializer(`${name}/quantized`, shape, new IntegerArray(integers)),
    graph.addInitializer(`${name}/scale`, [channelCount], channelScales),
    graph.addInitializer(`${name}/zero_point`, [channelCount], new IntegerArray(channelCount)),
  ];
  return graph.addNode('DequantizeLinear', inputs, name, { axis: 0 });
}

function getChannel(values: Float32Array, channel: number, channelCount: number): Float32Array {
  const channelLength = values.length / channelCount;
  return values.subarray(channel * channelLength, (channel + 1) * channelLength);
}

/** Quantizes each output channel symmetrically, and returns the kernel's and the bias's names. */
export function addQuantizedConvolutionWeights(
  graph: OnnxGraph,
  name: string,
  { kernel, bias }: ConvolutionWeights,
  inputScale: number,
): string[] {
  const channelCount = bias.values.length;
  const kernelScales = Float32Array.from({ length: channelCount }, (_, channel) => {
    const magnitudes = getChannel(kernel.values, channel, channelCount).map(Math.abs);
    return Math.max(...magnitudes) / MAX_QUANTIZED_WEIGHT;
  });
  const biasScales = kernelScales.map((scale) => scale * inputScale);
  return [
    addQuantizedWeight(graph, `${name}/kernel`, kernel, kernelScales, Int8Array),
    addQuantizedWeight(graph, `${name}/bias`, bias, biasScales, Int32Array),
  ];
}
