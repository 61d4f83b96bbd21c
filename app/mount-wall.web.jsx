import { createRoot } from "react-dom/client";
import Wall from "./components/wall/Wall";

const token = /\/wall\/([\w-]*)/.exec(location.pathname)[1];

createRoot(document.getElementById("root")).render(<Wall token={token || "none"} />);
