export async function seedChildProfile() {}
