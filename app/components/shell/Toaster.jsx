import { useOverlays } from "../../stores/useOverlays";
import { lazyOverlay } from "../ui/lazyPart";

const Toast = lazyOverlay(() => import("./Toast"));

/** Shows toasts one after another. The answer to the user's own press goes ahead of any news. */
export default function Toaster() {
	const toast = useOverlays((overlays) => overlays.toast ?? overlays.news[0]);
	const waiting = useOverlays(({ news }) => news.filter((other) => other !== toast).length);

	return toast ? <Toast key={toast.id} toast={toast} waiting={waiting} /> : null;
}
