// Nothing is dropped onto a phone's screen.
export function watchDrops() {}
