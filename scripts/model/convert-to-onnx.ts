// Converts NanoDet-g to an int8 ONNX model that accepts any input size.
// server/crates/vision/src/model.rs describes the input and the outputs.
import { z } from 'zod';

import { ACTIVATION_RANGES, INPUT_RANGE, type Range } from './activation-ranges';
import { OnnxGraph } from './onnx-graph';
import { addQuantizedActivation, addQuantizedConvolutionWeights } from './quantization';
import type { SourceModel, SourceNode, Weight } from './source-model';

/** The source graph's fixed input size, from which its resize targets follow. */
const SOURCE_INPUT_SIZE = 416;
const OUTPUT_CHANNEL_COUNT = 124;
const NO_PADDING = [0, 0, 0, 0];

const integerSchema = z.coerce.number().int();
const fourIntegersSchema = z.tuple([integerSchema, integerSchema, integerSchema, integerSchema]);
const convolutionAttributesSchema = z.object({
  strides: z.object({ list: z.object({ i: fourIntegersSchema }) }),
});
const leakyReluAttributesSchema = z.object({ alpha: z.object({ f: z.number() }) });

/** An NCHW tensor of the ONNX graph. */
interface Tensor {
  name: string;
  /** Input pixels per cell. */
  stride: number;
  /** Absent on a tensor that stays float32. */
  range?: Range;
  /** Present once the tensor is quantized. */
  scale?: number;
  /** Padding that the next Conv or MaxPool applies: top, left, bottom, right. */
  pads?: number[];
}

function requireValue<Value>(value: Value | undefined, description: string): Value {
  if (value === undefined) throw new Error(`The source model lacks ${description}`);
  return value;
}

function getRange(tensor: Tensor): Range {
  return requireValue(tensor.range, `an activation range for ${tensor.name}`);
}

/** Reorders a kernel from height, width, input, output to output, input, height, width. */
function transposeKernel({ shape, values }: Weight): Weight {
  const [height, width, inputCount, outputCount] = fourIntegersSchema.parse(shape);
  const transposed = new Float32Array(values.length);
  values.forEach((value, index) => {
    const output = index % outputCount;
    const input = Math.floor(index / outputCount) % inputCount;
    const position = Math.floor(index / (outputCount * inputCount));
    transposed[(output * inputCount + input) * height * width + position] = value;
  });
  return { shape: [outputCount, inputCount, height, width], values: transposed };
}

class Converter {
  private readonly graph = new OnnxGraph('nanodet-g');
  private readonly tensors = new Map<SourceNode, Tensor>();

  constructor(private readonly source: SourceModel) {}

  convertModel(): Uint8Array {
    // The source graph splits each head into classes and distances; the output is the whole head.
    for (const node of this.source.nodes.values()) {
      if (node.op !== 'SplitV') continue;
      const { name, stride } = this.getInputTensor(node, 0);
      const output = this.graph.addNode('Identity', [name], `head_stride_${stride}`);
      this.graph.addOutput(output, [
        1,
        OUTPUT_CHANNEL_COUNT,
        `rows_${stride}`,
        `columns_${stride}`,
      ]);
    }
    return this.graph.encodeModel();
  }

  private getInputNode(node: SourceNode, index: number): SourceNode {
    const name = requireValue(node.input[index], `input ${index} of ${node.name}`);
    return requireValue(this.source.nodes.get(name), `node ${name}`);
  }

  /** Every supported operator has its constant, if any, as its second input. */
  private getWeight(node: SourceNode): Weight {
    const { name } = this.getInputNode(node, 1);
    return requireValue(this.source.weights.get(name), `weight ${name}`);
  }

  /** Converts and quantizes the input on first use. */
  private getInputTensor(node: SourceNode, index: number): Tensor {
    const inputNode = this.getInputNode(node, index);
    const tensor = this.tensors.get(inputNode) ?? this.quantizeTensor(this.convertNode(inputNode));
    this.tensors.set(inputNode, tensor);
    return tensor;
  }

  private quantizeTensor(tensor: Tensor): Tensor {
    if (!tensor.range || tensor.scale) return tensor;
    return { ...tensor, ...addQuantizedActivation(this.graph, tensor.name, tensor.range) };
  }

  private convertNode(node: SourceNode): Tensor {
    switch (node.op) {
      case 'Placeholder': {
        const name = this.graph.addInput('image', [1, 3, 'height', 'width']);
        return { name, stride: 1, range: INPUT_RANGE };
      }
      case 'Transpose':
        // Each transpose only switches between NCHW and TensorFlow's NHWC.
        return this.getInputTensor(node, 0);
      case 'Pad':
      case 'PadV2':
        return this.convertPad(node);
      case 'Add':
        return this.convertAdd(node);
      case 'MaxPool':
        return this.convertMaxPool(node);
      case 'LeakyRelu':
        return this.convertLeakyRelu(node);
      case 'ConcatV2':
        return this.convertConcat(node);
      case 'ResizeBilinear':
        return this.convertResize(node);
      default:
        throw new Error(`Unsupported operator ${node.op} in node ${node.name}`);
    }
  }

  private convertPad(node: SourceNode): Tensor {
    const spatialPadding = Array.from(this.getWeight(node).values.slice(-4));
    const [top, bottom, left, right] = fourIntegersSchema.parse(spatialPadding);
    return { ...this.getInputTensor(node, 0), pads: [top, left, bottom, right] };
  }

  private convertAdd(node: SourceNode): Tensor {
    const range = ACTIVATION_RANGES[node.name.slice(node.name.lastIndexOf('/') + 1)];
    const isConvolutionBias = this.source.weights.has(this.getInputNode(node, 1).name);
    if (isConvolutionBias) return this.convertConvolution(node, range);

    const left = this.getInputTensor(node, 0);
    const right = this.getInputTensor(node, 1);
    const name = this.graph.addNode('Add', [left.name, right.name], node.name);
    return { name, stride: left.stride, range };
  }

  private convertConvolution(biasNode: SourceNode, range: Range | undefined): Tensor {
    const { name } = biasNode;
    const convolutionNode = this.getInputNode(biasNode, 0);
    const input = this.getInputTensor(convolutionNode, 0);
    const [, stride] = convolutionAttributesSchema.parse(convolutionNode.attr).strides.list.i;
    const kernel = transposeKernel(this.getWeight(convolutionNode));
    const bias = this.getWeight(biasNode);
    const weightNames =
      range && input.scale
        ? addQuantizedConvolutionWeights(this.graph, name, { kernel, bias }, input.scale)
        : [
            this.graph.addInitializer(`${name}/kernel`, kernel.shape, kernel.values),
            this.graph.addInitializer(`${name}/bias`, bias.shape, bias.values),
          ];
    this.graph.addNode('Conv', [input.name, ...weightNames], name, {
      kernel_shape: kernel.shape.slice(2),
      strides: [stride, stride],
      pads: input.pads ?? NO_PADDING,
    });
    return { name, stride: input.stride * stride, range };
  }

  private convertMaxPool(node: SourceNode): Tensor {
    const input = this.getInputTensor(node, 0);
    const name = this.graph.addNode('MaxPool', [input.name], node.name, {
      kernel_shape: [3, 3],
      strides: [2, 2],
      pads: input.pads ?? NO_PADDING,
    });
    return { name, stride: input.stride * 2, range: input.range };
  }

  private convertLeakyRelu(node: SourceNode): Tensor {
    const input = this.getInputTensor(node, 0);
    const alpha = leakyReluAttributesSchema.parse(node.attr).alpha.f;
    const [minimum, maximum] = getRange(input);
    const name = this.graph.addNode('LeakyRelu', [input.name], node.name, { alpha });
    return { name, stride: input.stride, range: [minimum * alpha, maximum] };
  }

  private convertConcat(node: SourceNode): Tensor {
    // The last input is the axis, which is always the channel.
    const inputs = node.input.slice(0, -1).map((_, index) => this.getInputTensor(node, index));
    const inputNames = inputs.map((input) => input.name);
    const bounds = inputs.flatMap(getRange);
    return {
      name: this.graph.addNode('Concat', inputNames, node.name, { axis: 1 }),
      stride: this.getInputTensor(node, 0).stride,
      range: [Math.min(...bounds), Math.max(...bounds)],
    };
  }

  private convertResize(node: SourceNode): Tensor {
    const input = this.getInputTensor(node, 0);
    const rowCount = requireValue(this.getWeight(node).values[0], `the size of ${node.name}`);
    const stride = SOURCE_INPUT_SIZE / rowCount;
    const scale = input.stride / stride;
    const scales = Float32Array.of(1, 1, scale, scale);
    const inputs = [input.name, '', this.graph.addInitializer(`${node.name}/scales`, [4], scales)];
    const name = this.graph.addNode('Resize', inputs, node.name, {
      mode: 'linear',
      coordinate_transformation_mode: 'half_pixel',
    });
    return { name, stride, range: input.range };
  }
}

export function convertToOnnx(source: SourceModel): Uint8Array {
  return new Converter(source).convertModel();
}
