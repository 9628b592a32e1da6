export function setUpNotifications() {}
