// A module runs when it is first used, and this one must hold the splash screen before anything is drawn.
import "@/services/screen/app-chrome";
import { registerRootComponent } from "expo";
import { App } from "@/app";

registerRootComponent(App);
