export async function handleLocationAccessChange() {}
