/** The package ships no types. These cover what we call. */
declare module 'sherpa-onnx-node' {
  export interface ModelConfig {
    tokens: string;
    moonshine?: { encoder: string; mergedDecoder: string };
    whisper?: { encoder: string; decoder: string };
    numThreads?: number;
  }

  export interface VadConfig {
    sampleRate: number;
    sileroVad: {
      model: string;
      threshold: number;
      minSpeechDuration: number;
      minSilenceDuration: number;
      windowSize: number;
    };
  }

  export interface OfflineStream {
    acceptWaveform(waveform: { samples: Float32Array; sampleRate: number }): void;
  }

  export class OfflineRecognizer {
    static createAsync(config: { modelConfig: ModelConfig }): Promise<OfflineRecognizer>;
    createStream(): OfflineStream;
    decodeAsync(stream: OfflineStream): Promise<{ text: string }>;
  }

  export class Vad {
    constructor(config: VadConfig, bufferSeconds: number);
    acceptWaveform(samples: Float32Array): void;
    isDetected(): boolean;
    /** Drops the stretches of speech that it has collected. */
    clear(): void;
  }
}
