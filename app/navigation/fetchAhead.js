// A phone has all its screens on board.
export function fetchAhead() {}
