export async function seedChores() {}
