import { describe, expect, it } from "vitest";
import openApi from "../../../../docs/openapi.json";
import releasedAnswers from "./fixtures/answers-0.2.0.json";

type JsonSchema = Record<string, any>;

const LOWER_LIMITS = ["minimum", "exclusiveMinimum", "minLength"];

/** Where an answer that fits `sent` could fail an app that parses it with `read`. The app ignores unknown fields. */
function findUnreadable(sent: JsonSchema, read: JsonSchema, at: string): string[] {
  const alternatives = (schema: JsonSchema): JsonSchema[] =>
    schema.anyOf ?? schema.oneOf ?? [schema.type].flat().map((type) => ({ ...schema, type }));
  return alternatives(sent).flatMap((each) => {
    const tries = alternatives(read).map((reading) => compare(each, reading, at));
    return tries.sort((a, b) => a.length - b.length)[0];
  });
}

function compare(sent: JsonSchema, read: JsonSchema, at: string): string[] {
  const problems: string[] = [];
  const report = (problem: string) => problems.push(`${at} ${problem}`);
  const descend = (part: string, step: string) =>
    read[part] && problems.push(...findUnreadable(sent[part] || {}, read[part], at + step));

  if (sent.type !== read.type) report(`may be ${sent.type}`);
  for (const rule of ["format", "pattern"]) if (read[rule] && sent[rule] !== read[rule]) report(`has another ${rule}`);
  for (const limit of LOWER_LIMITS) if (limit in read && !(sent[limit] >= read[limit])) report(`has a lower ${limit}`);
  if ("maximum" in read && !(sent.maximum <= read.maximum)) report("has a higher maximum");
  for (const value of read.enum ? (sent.enum ?? ["anything"]) : []) {
    if (!read.enum.includes(value)) report(`may be ${value}`);
  }
  for (const field of read.required ?? []) if (!sent.required?.includes(field)) report(`may lack ${field}`);

  descend("items", "[]");
  descend("propertyNames", "'s key");
  descend("additionalProperties", ".*");
  for (const [field, schema] of Object.entries<JsonSchema>(read.properties ?? {})) {
    if (sent.properties?.[field]) problems.push(...findUnreadable(sent.properties[field], schema, `${at}.${field}`));
  }
  return problems;
}

/** Today's answers to a route, by status. Another test keeps docs/openapi.json true to the routes. */
function answersOf(route: string): Record<string, JsonSchema> {
  const [method, path] = route.split(" ");
  const responses = Object.entries<JsonSchema>(openApi.paths[path][method].responses);
  return Object.fromEntries(responses.map(([status, { content }]) => [status, content["application/json"].schema]));
}

it.each(Object.entries(releasedAnswers))("the 0.2.0 app can read every answer to %s", (route, released) => {
  const problems = Object.entries(answersOf(route)).flatMap(([status, schema]) =>
    findUnreadable(schema, released[status] ?? released.default, status),
  );
  expect(problems).toEqual([]);
});

describe("that check", () => {
  function afterChanging(change: (fields: JsonSchema) => unknown): string[] {
    const released = releasedAnswers["get /content/sync"][200];
    const sync = structuredClone(released);
    change(sync.properties);
    return findUnreadable(sync, released, "sync");
  }

  it.each([
    ["sync.species[].group may be fish", ({ species }) => species.items.properties.group.enum.push("fish")],
    ["sync.species[].group may be anything", ({ species }) => delete species.items.properties.group.enum],
    ["sync.deleted's key may be alerts", ({ deleted }) => deleted.propertyNames.enum.push("alerts")],
    ["sync.shows[] may lack id", ({ shows }) => shows.items.required.shift()],
    ["sync.shows[].title may be null", ({ shows }) => (shows.items.properties.title.type = ["string", "null"])],
    ["sync.parkInfo may lack name", ({ parkInfo }) => parkInfo.anyOf[0].required.shift()],
  ])("notices that %s", (problem, change) => {
    expect(afterChanging(change)).toEqual([problem]);
  });

  it("allows a new field", () => {
    expect(afterChanging((fields) => (fields.alerts = { type: "string", enum: ["storm"] }))).toEqual([]);
  });
});
