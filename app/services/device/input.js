// A phone has no window to listen on. Its touches arrive through the app's outermost view, and
// its typing, which is no touch, through the forms and the composer.
export const onAnyInput = () => {};

export const onKey = () => () => {};
