// Cards are dragged with a mouse only. On a phone a drag scrolls, and the card's own button moves it.
import { View } from "../ui/primitives";

export const DragSource = ({ style, children }) => <View style={style}>{children}</View>;

export const DropZone = ({ children }) => children;

export function useScrollAtEdges() {}
