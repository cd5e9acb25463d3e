// PLACEHOLDER(publish)
import type { Routes } from "../server/server-context";

export const subscriptionRoutes: Routes = async () => {};
