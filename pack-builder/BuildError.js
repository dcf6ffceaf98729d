/** A fault in the builder's inputs. Its message is all that the operator needs. */
export class BuildError extends Error {}
