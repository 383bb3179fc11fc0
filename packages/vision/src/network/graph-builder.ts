import { availableParallelism } from 'node:os';
import { create, toBinary, type MessageInitShape } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  TensorProto_DataLocation as DataLocation,
  TensorProto_DataType as DataType,
  type AttributeProtoSchema,
  type NodeProtoSchema,
  type TensorProtoSchema,
  type ValueInfoProtoSchema,
} from 'onnx-buf';
import { InferenceSession } from 'onnxruntime-node';
import { getLocalOffset } from '../weights/model-files.ts';
import type { Weights } from '../weights/safetensors.ts';

type Attributes = Record<string, number | number[] | string | { float: number }>;

/** More threads add little speed to one pass, and take cores from the HTTP server. */
const MAX_THREAD_COUNT = 4;

function createAttribute(
  name: string,
  value: Attributes[string],
): MessageInitShape<typeof AttributeProtoSchema> {
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: BigInt(value) };
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value.map(BigInt) };
  return { name, type: AttributeType.FLOAT, f: value.float };
}

function createValueInfo(name: string, elemType: DataType): MessageInitShape<typeof ValueInfoProtoSchema> {
  return { name, type: { value: { case: 'tensorType', value: { elemType } } } };
}

/** Describes an ONNX graph whose initializers are external data in a safetensors file. Values are node names. */
export class GraphBuilder {
  private readonly nodes: MessageInitShape<typeof NodeProtoSchema>[] = [];
  private readonly initializers: MessageInitShape<typeof TensorProtoSchema>[] = [];
  private readonly inputs: MessageInitShape<typeof ValueInfoProtoSchema>[] = [];

  constructor(private readonly weights: Weights) {}

  addInput(name: string, dataType: DataType = DataType.FLOAT): string {
    this.inputs.push(createValueInfo(name, dataType));
    return name;
  }

  addNode(opType: string, input: string[], attributes: Attributes = {}): string {
    const name = `node_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(([key, value]) => createAttribute(key, value));
    this.nodes.push({ opType, input, output: [name], attribute });
    return name;
  }

  addIntegers(values: number[]): string {
    const dims = [BigInt(values.length)];
    return this.addInitializer({ dataType: DataType.INT64, dims, int64Data: values.map(BigInt) });
  }

  /** `chunk` selects one of `count` equal parts along the first axis. */
  addWeight(tensorName: string, chunk = { index: 0, count: 1 }): string {
    const { file, header, dataOffset } = this.weights;
    const tensor = header[tensorName];
    if (!tensor) throw new Error(`${file.fileName} has no tensor named ${tensorName}`);
    const [start, end] = tensor.data_offsets;
    const length = (end - start) / chunk.count;
    const offset = getLocalOffset(file, dataOffset + start) + chunk.index * length;
    return this.addInitializer({
      dataType: DataType.FLOAT,
      dims: tensor.shape.map((size, axis) => BigInt(axis === 0 ? size / chunk.count : size)),
      dataLocation: DataLocation.EXTERNAL,
      externalData: [
        { key: 'location', value: file.fileName },
        { key: 'offset', value: `${offset}` },
        { key: 'length', value: `${length}` },
      ],
    });
  }

  addReshape(input: string, shape: number[]): string {
    return this.addNode('Reshape', [input, this.addIntegers(shape)]);
  }

  /** `input` has one row per token. */
  addLinear(input: string, prefix: string): string {
    return this.addNode('Gemm', [input, ...this.addParameters(prefix)], { transB: 1 });
  }

  /** Adds the input `pixels`, and returns one row of `width` values per patch. */
  addPatchProjection(prefix: string, patchSize: number, width: number): string {
    const planes = this.addNode('Conv', [this.addInput('pixels'), ...this.addParameters(prefix)], {
      strides: [patchSize, patchSize],
    });
    return this.addNode('Transpose', [this.addReshape(planes, [width, -1])]);
  }

  addLayerNorm(input: string, prefix: string): string {
    return this.addNode('LayerNormalization', [input, ...this.addParameters(prefix)], {
      epsilon: { float: 1e-6 },
    });
  }

  createSession(outputs: Record<string, string>): Promise<InferenceSession> {
    const outputNodes = Object.entries(outputs).map(([name, value]) => ({
      opType: 'Identity',
      input: [value],
      output: [name],
    }));
    const model = create(ModelProtoSchema, {
      irVersion: 11n,
      opsetImport: [{ version: 23n }],
      graph: {
        name: 'graph',
        node: [...this.nodes, ...outputNodes],
        initializer: this.initializers,
        input: this.inputs,
        output: Object.keys(outputs).map((name) => createValueInfo(name, DataType.FLOAT)),
      },
    });
    return InferenceSession.create(toBinary(ModelProtoSchema, model), {
      // The default thread count ignores the CPU affinity, and spinning doubles the CPU use under contention.
      intraOpNumThreads: Math.min(MAX_THREAD_COUNT, availableParallelism()),
      extra: {
        session: {
          intra_op: { allow_spinning: '0' },
          model_external_initializers_file_folder_path: this.weights.directory,
        },
      },
    });
  }

  private addParameters(prefix: string): string[] {
    return [this.addWeight(`${prefix}.weight`), this.addWeight(`${prefix}.bias`)];
  }

  private addInitializer(tensor: MessageInitShape<typeof TensorProtoSchema>): string {
    const name = `initializer_${this.initializers.length}`;
    this.initializers.push({ ...tensor, name });
    return name;
  }
}
