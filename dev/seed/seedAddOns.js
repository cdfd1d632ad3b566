export async function seedAddOns() {}
