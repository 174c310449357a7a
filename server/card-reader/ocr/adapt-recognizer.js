import onnxProto from 'onnx-proto';

const { AttributeProto, TensorProto } = onnxProto.onnx;
const HEIGHT_AXIS = 2;
const CLASS_AXIS = 2;

/**
 * The recognizer was exported for lines 48 pixels high, but only its pooling window depends on the
 * height. Averaging the rows first lets it read smaller, and so faster, inputs too.
 */
export function allowAnyInputHeight(graph) {
  graph.input[0].type.tensorType.shape.dim[HEIGHT_AXIS] = { dimParam: 'height' };
  const pooling = graph.node.find(({ opType }) => opType === 'AveragePool');
  graph.node.splice(graph.node.indexOf(pooling), 0, {
    opType: 'ReduceMean',
    input: pooling.input,
    output: ['row_mean'],
    attribute: [{ name: 'axes', type: AttributeProto.AttributeType.INTS, ints: [HEIGHT_AXIS] }],
  });
  pooling.input = ['row_mean'];
  for (const { name, ints } of pooling.attribute) {
    if (name === 'kernel_shape' || name === 'strides') ints[0] = 1;
  }
}

/** Outputs only these classes. Copying all 6,625 at each step keeps the garbage collector busy. */
export function selectOutputClasses(graph, classIndexes) {
  graph.initializer.push({
    name: 'class_indexes',
    dataType: TensorProto.DataType.INT32,
    dims: [classIndexes.length],
    int32Data: classIndexes,
  });
  graph.node.push({
    opType: 'Gather',
    input: [graph.output[0].name, 'class_indexes'],
    output: ['selected_probabilities'],
    attribute: [{ name: 'axis', type: AttributeProto.AttributeType.INT, i: CLASS_AXIS }],
  });
  graph.output = [
    {
      name: 'selected_probabilities',
      type: { tensorType: { elemType: TensorProto.DataType.FLOAT } },
    },
  ];
}
