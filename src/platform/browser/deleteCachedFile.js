export const deleteCachedFile = uri => URL.revokeObjectURL(uri);
