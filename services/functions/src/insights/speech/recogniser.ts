import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OfflineRecognizer } from 'sherpa-onnx-node';
import { SAMPLE_RATE } from './frames';
import { bundledModel, modelInFolder } from './models';

/** A model takes a second to load, so an instance keeps it for its next task. */
const loaded = new Map<string | null, OfflineRecognizer>();

/** The words in a few seconds of sound. A null `modelFolder` means the bundled English model. */
export async function recognise(
  samples: Float32Array,
  modelFolder: string | null,
): Promise<string> {
  const recogniser = loaded.get(modelFolder) ?? (await load(modelFolder));
  loaded.set(modelFolder, recogniser);

  const stream = recogniser.createStream();
  stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE });
  return (await recogniser.decodeAsync(stream)).text.trim();
}

async function load(modelFolder: string | null): Promise<OfflineRecognizer> {
  const scratch = await mkdtemp(join(tmpdir(), 'showfinch-model-'));
  try {
    const model = modelFolder ? await modelInFolder(modelFolder) : await bundledModel(scratch);
    return await OfflineRecognizer.createAsync({ modelConfig: model });
  } finally {
    await rm(scratch, { recursive: true });
  }
}
