import { registerRootComponent } from "expo";
import App from "./App";
import { loadIconFont } from "./components/ui/Icon";
import { workInBackground } from "./services/device/background";
import { startApp } from "./stores/lifecycle";
import { catchUpWhileClosed } from "./stores/push";

const started = loadIconFont().then(startApp);

workInBackground(() => started.then(catchUpWhileClosed));
registerRootComponent(App);
