// In a browser, gestures and the keyboard need nothing, so their libraries load only with the screens that use them.
export { Fragment as InputRoot } from "react";
