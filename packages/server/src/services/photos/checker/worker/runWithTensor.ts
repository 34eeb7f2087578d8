// Scopes an input tensor, because WASM memory is not garbage-collected.

import { tensor3d, type Tensor3D } from '@tensorflow/tfjs';
import type { RgbImage } from '../rgbImage';

export async function runWithTensor<Output>(
  { pixels, width, height }: RgbImage,
  runModel: (tensor: Tensor3D) => Output | Promise<Output>
): Promise<Output> {
  const tensor = tensor3d(new Float32Array(pixels), [height, width, 3]);
  try {
    return await runModel(tensor);
  } finally {
    tensor.dispose();
  }
}
