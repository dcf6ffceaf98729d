export const createLanguageModel = async () => null;
