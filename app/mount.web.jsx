import { createRoot } from "react-dom/client";
import App from "./App";
import { followVisualViewport } from "./web/visual-viewport";

followVisualViewport();
createRoot(document.getElementById("root")).render(<App />);
