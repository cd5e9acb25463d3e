import * as documents from "./document-screens";
import * as gestures from "./gesture-screens";

// A phone has every screen in its bundle, and Metro's inline requires run a screen's libraries when it first draws.

export const gestureScreen = <Name extends keyof typeof gestures>(name: Name) => gestures[name];
export const documentScreen = <Name extends keyof typeof documents>(name: Name) => documents[name];

export function usePrefetchScreens(): void {}
