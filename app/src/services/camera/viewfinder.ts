import type { View } from "react-native";

/** A phone's camera starts at its full resolution. Only the web twin has anything to do. */
export async function sharpenViewfinder(_holder: View | null): Promise<void> {}
