// A phone app is never reloaded, and its screens keep their own place.
export const pageMemory = { recall() {}, note() {} };
