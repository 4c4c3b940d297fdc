export type Range = [minimum: number, maximum: number];

/** The range of a normalized pixel value. */
export const INPUT_RANGE: Range = [-2.12, 2.64];

/**
 * The output range of each Add node of the float32 model, by the last segment of its name, measured
 * on one 512x288 frame from each of 18 day, night and infrared clips. The three output convolutions
 * have no entry, which keeps them float32.
 */
export const ACTIVATION_RANGES: Record<string, Range> = {
  Add: [-3.24, 3.41],
  Add_1: [-7.34, 2.95],
  Add_2: [-4.22, 3.42],
  Add_3: [-4.44, 5.03],
  Add_4: [-4.35, 5.04],
  Add_5: [-2.71, 2.09],
  Add_6: [-2.3, 2.16],
  Add_7: [-2.64, 2.72],
  Add_8: [-2.25, 3.13],
  Add_9: [-3.01, 3.57],
  Add_10: [-3.19, 4.03],
  Add_11: [-1.87, 3.05],
  Add_12: [-2.04, 2.51],
  Add_13: [-2.31, 2.48],
  Add_14: [-2.14, 1.95],
  Add_15: [-2.96, 2.47],
  Add_16: [-3.46, 2.64],
  Add_17: [-1.79, 1.53],
  Add_18: [-1.36, 1.35],
  Add_19: [-1.4, 1.74],
  Add_20: [-1.34, 1.08],
  Add_21: [-1.57, 1.18],
  Add_22: [-1.21, 1.04],
  Add_23: [-1.42, 1.79],
  Add_24: [-2.18, 2.33],
  Add_25: [-0.78, 0.74],
  Add_26: [-0.88, 0.78],
  Add_27: [-0.58, 0.56],
  Add_28: [-12.02, 13.05],
  Add_32: [-5.75, 12.73],
  Add_36: [-4.97, 6.95],
  onnx_tf_prefix_Add_86: [-0.86, 0.74],
  onnx_tf_prefix_Add_107: [-0.93, 0.84],
  onnx_tf_prefix_Add_128: [-1.35, 1.21],
  onnx_tf_prefix_Add_149: [-1.31, 1.24],
};
