import { executionAsyncResource } from "node:async_hooks";

const kept: object[] = [];

/**
 * Node's HTTP server calls `process.nextTick` several times a request. When a full garbage collection finds no tick
 * object alive, V8 forgets their shape and from then on builds each one slowly, which costs a twelfth of a small
 * answer's time. Keeping one alive prevents that. `npm run -s bench -- sync` shows whether it still matters.
 */
export function keepTicksFast(): void {
  process.nextTick(() => kept.push(executionAsyncResource()));
}
