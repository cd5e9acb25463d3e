import { fileURLToPath } from "node:url";

// This file is two folders below the package root both in backend/src and, once bundled, in backend/dist.
const inPackage = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inPackage("backend/migrations");
export const WEB_BUILD_DIR = inPackage("app/dist");
export const SAMPLE_PARK_DIR = inPackage("sample-park");
