import { z } from "zod";
import { storedValue } from "./stored-records";

export const themeChoiceSchema = z.enum(["system", "light", "dark"]);

export const themeChoiceAtom = storedValue({ name: "theme", version: 1, schema: themeChoiceSchema });
