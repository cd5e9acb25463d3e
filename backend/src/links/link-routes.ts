// PLACEHOLDER(share)
import type { Routes } from "../server/server-context";

export const linkRoutes: Routes = async () => {};
