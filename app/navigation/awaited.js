// The link that someone followed before they were signed in, to be opened once they are.
let awaited = null;

export const awaitLink = (route) => void (awaited = route);

export const awaitedLink = () => awaited;
