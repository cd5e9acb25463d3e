import { vi } from "vitest";

// Test files share a process, so that the libraries load once. Our own modules start afresh for each file.
vi.resetModules();
