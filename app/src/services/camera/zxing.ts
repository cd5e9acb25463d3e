/** Phones have a code reader built in. Only the web twin has anything to prepare. */
export async function prepareZXing(): Promise<void> {}
