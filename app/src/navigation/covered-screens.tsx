import type { Theme } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { Fragment } from "react";

// A phone sets aside the screens behind the open one by itself.

export const coveringOptions = (_theme: Theme): NativeStackNavigationOptions => ({});

export const HiddenWhileCovered = Fragment;
