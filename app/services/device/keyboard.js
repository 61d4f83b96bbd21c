// A phone has no focus to move and no Escape key.
export const keyboard = { enter() {} };
