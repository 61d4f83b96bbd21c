// A phone has no keys.
export const onShortcut = () => () => {};
