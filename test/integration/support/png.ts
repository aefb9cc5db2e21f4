import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const GRAYSCALE_8_BIT = Buffer.from([8, 0, 0, 0, 0]);
const NO_FILTER = Buffer.from([0]);

function encodeUint32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, ...parts: Buffer[]) {
  const content = Buffer.concat([Buffer.from(type), ...parts]);
  const length = encodeUint32(content.length - type.length);
  return Buffer.concat([length, content, encodeUint32(crc32(content))]);
}

/** Returns a grayscale PNG of one row, with a pixel for each byte of `pixels`. */
export function encodePng(pixels: Buffer) {
  const bytes = Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', encodeUint32(pixels.length), encodeUint32(1), GRAYSCALE_8_BIT),
    encodeChunk('IDAT', deflateSync(Buffer.concat([NO_FILTER, pixels]))),
    encodeChunk('IEND'),
  ]);
  return new Blob([bytes], { type: 'image/png' });
}
