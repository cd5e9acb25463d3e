/** Skia is compiled into the phone app, so there is nothing to fetch. */
export async function startSkia(): Promise<void> {}
