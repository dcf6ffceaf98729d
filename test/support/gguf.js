// An encoder for the subset of GGUF version 3 that tinyModel.js needs.
const VERSION = 3;
const ALIGNMENT_BYTES = 32;
const VALUE_TYPES = {uint32: 4, int32: 5, float32: 6, string: 8, array: 9};
const TENSOR_TYPE_F32 = 0;

const encodeUint32 = value => Buffer.from(Uint32Array.of(value).buffer);
const encodeInt32 = value => Buffer.from(Int32Array.of(value).buffer);
const encodeFloat32 = value => Buffer.from(Float32Array.of(value).buffer);
const encodeUint64 = value =>
  Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const encodeString = text =>
  Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);

const ENCODERS = {
  uint32: encodeUint32,
  int32: encodeInt32,
  float32: encodeFloat32,
  string: encodeString,
};

const encodeValue = (type, value) => {
  const typeId = encodeUint32(VALUE_TYPES[type]);
  if (!Array.isArray(value)) return [typeId, ENCODERS[type](value)];
  return [
    encodeUint32(VALUE_TYPES.array),
    typeId,
    encodeUint64(value.length),
    ...value.map(ENCODERS[type]),
  ];
};

const padToAlignment = buffer => {
  const blockCount = Math.ceil(buffer.length / ALIGNMENT_BYTES);
  return Buffer.concat([buffer], blockCount * ALIGNMENT_BYTES);
};

/** `metadata` is `[[key, type, value]]`; `tensors` is `[{name, shape, values}]`. */
export const encodeGguf = (metadata, tensors) => {
  const header = [
    Buffer.from('GGUF'),
    encodeUint32(VERSION),
    encodeUint64(tensors.length),
    encodeUint64(metadata.length),
  ];
  for (const [key, type, value] of metadata) {
    header.push(encodeString(key), ...encodeValue(type, value));
  }

  const tensorData = [];
  let offset = 0;
  for (const {name, shape, values} of tensors) {
    header.push(
      encodeString(name),
      encodeUint32(shape.length),
      ...shape.map(encodeUint64),
      encodeUint32(TENSOR_TYPE_F32),
      encodeUint64(offset),
    );
    const bytes = padToAlignment(Buffer.from(values.buffer));
    tensorData.push(bytes);
    offset += bytes.length;
  }
  return Buffer.concat([padToAlignment(Buffer.concat(header)), ...tensorData]);
};
