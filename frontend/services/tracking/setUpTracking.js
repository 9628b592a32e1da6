export function setUpTracking() {}
