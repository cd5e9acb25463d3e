import { expect, it } from "vitest";
import { startTestServer } from "../../__tests__/support/test-server";

it("matches docs/openapi.json (after changing a route, run `npx vitest run openapi --update`)", async () => {
  const server = await startTestServer();
  const document = server.app.swagger();
  await server.stop();
  await expect(`${JSON.stringify(document, null, 2)}\n`).toMatchFileSnapshot("../../../../docs/openapi.json");
});
