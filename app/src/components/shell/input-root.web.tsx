import { Fragment } from "react";
import { enableScreens } from "react-native-screens";

// Takes the tabs behind the open one out of the keyboard's reach, as phones do by themselves.
enableScreens();

/** In a browser, gestures and the keyboard need no root, so their libraries load only with the screens that use them. */
export const InputRoot = Fragment;
