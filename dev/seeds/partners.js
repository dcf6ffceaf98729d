export const seedPartners = async () => {};
