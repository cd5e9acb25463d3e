// PLACEHOLDER(publish)
import type { Routes } from "../server/server-context";

export const syncRoutes: Routes = async () => {};

export const contentRoutes: Routes = async () => {};
