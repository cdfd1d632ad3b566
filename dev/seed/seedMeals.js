export async function seedMeals() {}
