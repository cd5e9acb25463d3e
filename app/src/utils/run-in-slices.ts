import type { Steps } from "@park/domain/planner/steps";

/** Less than a frame, which leaves the rest of it for drawing and touches. */
const SLICE_MS = 12;

/** Does long work a slice at a time, handing the thread back in between. */
export async function runInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    await new Promise((resume) => setTimeout(resume, 0));
    const sliceEnd = performance.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (performance.now() < sliceEnd);
  }
}
