import { SERVER_URL } from "@/constants/server";

export const linking = {
  prefixes: ["wildlifepark://", SERVER_URL],
  // Whatever a link opens has Home behind it.
  config: { initialRouteName: "Tabs" },
};
