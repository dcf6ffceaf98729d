// Qwen's own GGUF releases, both Apache-2.0.

export const DEFAULT_MODEL_FILE = {
  repository: 'Qwen/Qwen3-4B-GGUF',
  path: 'Qwen3-4B-Q4_K_M.gguf',
  saveAs: 'Qwen3-4B-Q4_K_M.gguf',
  megabytes: 2497,
};

export const SMALL_MODEL_FILE = {
  repository: 'Qwen/Qwen3-1.7B-GGUF',
  path: 'Qwen3-1.7B-Q8_0.gguf',
  saveAs: 'Qwen3-1.7B-Q8_0.gguf',
  megabytes: 1834,
};
