import { registerRootComponent } from "expo";
import { createApp } from "./App";
import { realDevice } from "./services/device/realDevice";

registerRootComponent(createApp(realDevice));
