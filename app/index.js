import { registerRootComponent } from "expo";
import App from "./App";
import { workInBackground } from "./services/device/background";
import { startApp } from "./stores/lifecycle";
import { catchUpWhileClosed } from "./stores/push";

const started = startApp();

workInBackground(() => started.then(catchUpWhileClosed));
registerRootComponent(App);
