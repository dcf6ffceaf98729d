export const createOcr = async () => null;
