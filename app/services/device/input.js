// A phone has no window to listen on. Its touches arrive through the app's outermost view.
export const onAnyInput = () => {};

export const onKey = () => () => {};
