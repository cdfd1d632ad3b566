export async function handleChoreAccessChange() {}
