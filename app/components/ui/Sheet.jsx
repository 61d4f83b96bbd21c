import { useIsInView } from "../../hooks/common/useIsInView";
import { lazyOverlay } from "./lazyPart";

const Dialog = lazyOverlay(() => import("./paper/Dialog"));

/** A dialog with a `title` and a `footer`, within a thumb's reach on a phone. */
export default function Sheet(props) {
	return useIsInView() ? <Dialog {...props} /> : null;
}
