/** The code in the newest message to a number or address. */
export const codeSentTo = (outbox, identifier) =>
  outbox.find(({to}) => to === identifier).text.match(/\d{6}/)[0];

/** A well-formed code that is not `code`. Each `step` gives another. */
export const otherCodeThan = (code, step = 0) =>
  String((Number(code) + step + 1) % 1e6).padStart(6, '0');
