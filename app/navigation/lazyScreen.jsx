export { lazyPart as lazyScreen } from "../components/ui/lazyPart";
