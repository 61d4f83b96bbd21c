import { createRoot } from "react-dom/client";
import App from "./App";
import { loadIconFont } from "./components/ui/Icon";
import { followVisualViewport } from "./web/visual-viewport";

// A function, since the wall loads this file too, along with the components that it shares.
export function mount(page = <App />) {
	loadIconFont();
	followVisualViewport();
	createRoot(document.getElementById("root")).render(page);
}
