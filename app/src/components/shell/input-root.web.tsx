import { Fragment } from "react";

/** In a browser, gestures and the keyboard need no root, so their libraries load only with the screens that use them. */
export const InputRoot = Fragment;
