export const deleteTemporaryFile = (uri) => URL.revokeObjectURL(uri);
