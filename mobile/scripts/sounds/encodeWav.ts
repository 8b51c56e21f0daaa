const HEADER_BYTE_COUNT = 44;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32767;

/** Encodes `samples` (-1 to 1) as mono 16-bit linear PCM, which both platforms play as a notification sound. */
export function encodeWav(samples: Float64Array, sampleRate: number): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(FORMAT_CHUNK_BYTE_COUNT, 16);
  file.writeUInt16LE(PCM_FORMAT, 20);
  file.writeUInt16LE(CHANNEL_COUNT, 22);
  file.writeUInt32LE(sampleRate, 24);
  file.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write("data", 36);
  file.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) => {
    file.writeInt16LE(
      Math.round(sample * MAX_SAMPLE_VALUE),
      HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE,
    );
  });
  return file;
}
