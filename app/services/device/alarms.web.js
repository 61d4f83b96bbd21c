// Nothing wakes a closed browser page without a push vendor.
export const alarms = { isAvailable: false, async clear() {}, onOpen() {} };
