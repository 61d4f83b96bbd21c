import Wall from "./components/wall/Wall";
import { mount } from "./mount.web";

const token = /\/wall\/([\w-]*)/.exec(location.pathname)[1];

mount(<Wall token={token || "none"} />);
