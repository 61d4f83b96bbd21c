import "moment/locale/vi";

export { default } from "./vi.json";
