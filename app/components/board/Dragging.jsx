// Cards are dragged with a mouse only. On a phone a drag scrolls, and the card's own button moves it.
export const DragSource = ({ children }) => children;

export const DropZone = ({ children }) => children;

export function useScrollAtEdges() {}
