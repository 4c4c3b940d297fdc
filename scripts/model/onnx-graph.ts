import { onnx } from 'onnx-proto';

const IR_VERSION = 7;
const OPSET_VERSION = 13;

const { AttributeType } = onnx.AttributeProto;
const { DataType } = onnx.TensorProto;

type TensorValues = Float32Array | Uint8Array | Int8Array | Int32Array;
type AttributeValue = number | number[] | string;
/** A string names a dimension whose size is set on each run. */
type Shape = (number | string)[];

function getDataType(values: TensorValues): onnx.TensorProto.DataType {
  if (values instanceof Float32Array) return DataType.FLOAT;
  if (values instanceof Uint8Array) return DataType.UINT8;
  return values instanceof Int8Array ? DataType.INT8 : DataType.INT32;
}

function createAttribute(name: string, value: AttributeValue): onnx.IAttributeProto {
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  return Number.isInteger(value)
    ? { name, type: AttributeType.INT, i: value }
    : { name, type: AttributeType.FLOAT, f: value };
}

function createFloatValueInfo(name: string, shape: Shape): onnx.IValueInfoProto {
  const dim = shape.map((size) =>
    typeof size === 'string' ? { dimParam: size } : { dimValue: size },
  );
  return { name, type: { tensorType: { elemType: DataType.FLOAT, shape: { dim } } } };
}

/** Builds an ONNX model. A method that defines a tensor returns the tensor's name. */
export class OnnxGraph {
  private readonly graph: onnx.GraphProto;

  constructor(name: string) {
    this.graph = onnx.GraphProto.create({ name });
  }

  addInput(name: string, shape: Shape): string {
    this.graph.input.push(createFloatValueInfo(name, shape));
    return name;
  }

  addOutput(name: string, shape: Shape): void {
    this.graph.output.push(createFloatValueInfo(name, shape));
  }

  addInitializer(name: string, shape: number[], values: TensorValues): string {
    this.graph.initializer.push({
      name,
      dims: shape,
      dataType: getDataType(values),
      rawData: new Uint8Array(values.buffer, values.byteOffset, values.byteLength),
    });
    return name;
  }

  addNode(
    operator: string,
    inputs: string[],
    output: string,
    attributes: Record<string, AttributeValue> = {},
  ): string {
    this.graph.node.push({
      opType: operator,
      input: inputs,
      output: [output],
      attribute: Object.entries(attributes).map(([name, value]) => createAttribute(name, value)),
    });
    return output;
  }

  encodeModel(): Uint8Array {
    return onnx.ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      graph: this.graph,
    }).finish();
  }
}
