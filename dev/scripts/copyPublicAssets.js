export async function copyPublicAssets() {}
