export const seedHistory = async () => {};
