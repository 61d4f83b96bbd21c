// A phone's app hears a keyboard only in a field, so there a hand scanner types into Scan's.
export function watchHandScanner() {}
