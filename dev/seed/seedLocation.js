export async function seedLocation() {}
