const ZERO_CHAR_CODE = '0'.charCodeAt(0);
const A_CHAR_CODE = 'A'.charCodeAt(0);

const readDigit = (hex, index) => {
  const charCode = hex.charCodeAt(index);
  return charCode < A_CHAR_CODE
    ? charCode - ZERO_CHAR_CODE
    : charCode - A_CHAR_CODE + 10;
};

/** Decodes the upper-case output of SQLite's `hex()` into bytes. */
export const decodeHex = hex =>
  new Uint8Array(hex.length / 2).map(
    (_, index) =>
      readDigit(hex, index * 2) * 16 + readDigit(hex, index * 2 + 1),
  );
