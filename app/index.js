import { registerRootComponent } from "expo";
import App from "./App";
import { startApp } from "./stores/lifecycle";

startApp();
registerRootComponent(App);
