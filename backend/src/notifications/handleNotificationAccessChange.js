export async function handleNotificationAccessChange() {}
