import onnxProto from 'onnx-proto';

// PP-OCRv4 was exported with eight scalar operators after most convolutions, a pattern that ONNX
// Runtime does not fuse. They took about a third of the inference time.

const { TensorProto, AttributeProto } = onnxProto.onnx;

function readFloats(tensor) {
  // The copy is 4-byte aligned; the slice of the model file may not be.
  return new Float32Array(new Uint8Array(tensor.rawData).buffer);
}

function createFloatAttribute(name, value) {
  return { name, type: AttributeProto.AttributeType.FLOAT, f: value };
}

function createGraphEditor(graph) {
  const getConstant = (name) =>
    graph.node.find((node) => node.opType === 'Constant' && node.output[0] === name)?.attribute[0]
      .t;

  return {
    getConstant,
    /** The value of the scalar operand of `node`, if it has one. */
    getScalar(node) {
      const tensor = node.input.map(getConstant).find(Boolean);
      const values = tensor ? readFloats(tensor) : [];
      return values.length === 1 ? values[0] : undefined;
    },
    /** The successive consumers of the output of `startNode`, if they have these types. */
    findChain(startNode, opTypes) {
      const chain = [startNode];
      for (const opType of opTypes) {
        const [output] = chain.at(-1).output;
        const next = graph.node.find(
          (node) => node.opType === opType && node.input.includes(output),
        );
        if (!next) return null;
        chain.push(next);
      }
      return chain.slice(1);
    },
    addVector(name, length, value) {
      const floatData = Array(length).fill(value);
      graph.initializer.push({
        name,
        dataType: TensorProto.DataType.FLOAT,
        dims: [length],
        floatData,
      });
      return name;
    },
    replaceNodes(oldNodes, newNodes) {
      graph.node.splice(graph.node.indexOf(oldNodes.at(-1)), 0, ...newNodes);
      graph.node = graph.node.filter((node) => !oldNodes.includes(node));
    },
  };
}

/** The scalar `scale * x + offset` that follows `node`, if any. */
function findAffine(editor, node) {
  const nodes = editor.findChain(node, ['Mul', 'Add']) ?? [];
  const [scale, offset] = nodes.map(editor.getScalar);
  if (scale === undefined || offset === undefined) return null;
  return { nodes, scale, offset, output: nodes[1].output };
}

function foldAffineIntoWeights(editor, convolution) {
  const affine = findAffine(editor, convolution);
  if (!affine) return;
  const transformTensor = (name, offset) => {
    const tensor = editor.getConstant(name);
    const values = readFloats(tensor).map((value) => affine.scale * value + offset);
    tensor.rawData = new Uint8Array(values.buffer);
  };
  const [, weightsName, biasName] = convolution.input;
  transformTensor(weightsName, 0);
  transformTensor(biasName, affine.offset);
  convolution.output = affine.output;
  editor.replaceNodes(affine.nodes, []);
}

/**
 * Rewrites `scale * x * clip(x + 3, 0, 6) / 6 + offset` with operators that run in the blocked
 * memory layout of the convolutions around them.
 */
function rewriteHardSwish(editor, convolution) {
  const hardSwishNodes = editor.findChain(convolution, ['Add', 'Clip', 'Mul', 'Div']);
  const affine = hardSwishNodes && findAffine(editor, hardSwishNodes.at(-1));
  if (!affine) return;
  const [input] = convolution.output;
  const channelCount = Number(editor.getConstant(convolution.input[1]).dims[0]);
  const parameters = { scale: affine.scale, offset: affine.offset, mean: 0, variance: 1 };
  const parameterNames = Object.entries(parameters).map(([name, value]) =>
    editor.addVector(`${input}.${name}`, channelCount, value),
  );
  editor.replaceNodes(
    [...hardSwishNodes, ...affine.nodes],
    [
      {
        opType: 'HardSigmoid',
        input: [input],
        output: [`${input}.gate`],
        attribute: [createFloatAttribute('alpha', 1 / 6), createFloatAttribute('beta', 0.5)],
      },
      { opType: 'Mul', input: [input, `${input}.gate`], output: [`${input}.activation`] },
      {
        opType: 'BatchNormalization',
        input: [`${input}.activation`, ...parameterNames],
        output: affine.output,
        attribute: [createFloatAttribute('epsilon', 0)],
      },
    ],
  );
}

function removeUnusedConstants(graph) {
  const inputNames = new Set(graph.node.flatMap(({ input }) => input));
  graph.node = graph.node.filter(
    ({ opType, output }) => opType !== 'Constant' || inputNames.has(output[0]),
  );
}

/** Rewrites a decoded ONNX graph in place. */
export function fuseOperators(graph) {
  const editor = createGraphEditor(graph);
  for (const convolution of graph.node.filter(({ opType }) => opType === 'Conv')) {
    foldAffineIntoWeights(editor, convolution);
    rewriteHardSwish(editor, convolution);
  }
  removeUnusedConstants(graph);
}
