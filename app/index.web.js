import { createElement } from "react";
import { createRoot } from "react-dom/client";
import App from "./App";

createRoot(document.getElementById("root")).render(createElement(App));

// The worker lets the page open with no network. Plain HTTP has none, and the board comes first.
setTimeout(() => navigator.serviceWorker?.register("/app/sw.js").catch(() => {}), 1_500);
