export async function handleChatAccessChange() {}
