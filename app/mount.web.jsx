import { createRoot } from "react-dom/client";
import App from "./App";
import { loadIconFont } from "./components/ui/Icon";
import { followVisualViewport } from "./web/visual-viewport";

loadIconFont();
followVisualViewport();
createRoot(document.getElementById("root")).render(<App />);
