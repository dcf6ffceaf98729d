/** Parses `input` with `schema`, or throws an Error with the first issue's user-facing message. */
export const parseInput = (schema, input) => {
  const {data, error} = schema.safeParse(input);
  if (error) {
    throw new Error(error.issues[0].message);
  }
  return data;
};
