import { createRoot } from "react-dom/client";
import { loadIconFont } from "./components/ui/Icon";
import Wall from "./components/wall/Wall";

const token = /\/wall\/([\w-]*)/.exec(location.pathname)[1];

loadIconFont();
createRoot(document.getElementById("root")).render(<Wall token={token || "none"} />);
