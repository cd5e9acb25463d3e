import {
  alreadySubscribedSchema,
  subscriberListSchema,
  subscriptionAnswerSchema,
  subscriptionRequestSchema,
  unsubscribeAnswerSchema,
  unsubscribeRequestSchema,
} from "@park/domain/subscriptions/subscription-schema";
import type { FastifyReply } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import type { ContentService } from "../content/content-service";
import { sendList } from "../http/json-list";
import { createSubscriptionService, type SubscriptionContext, UNSUBSCRIBE_PATH } from "./subscription-service";
import { unsubscribePage, type UnsubscribeStep } from "./unsubscribe-page";

type Routes = FastifyPluginAsyncZod<SubscriptionContext & { content: ContentService }>;

export const subscriptionRoutes: Routes = async (app, context) => {
  const subscriptions = createSubscriptionService(context);

  app.post(
    "/subscriptions",
    {
      schema: {
        summary: "Join the park's mailing list",
        body: subscriptionRequestSchema,
        response: { 201: subscriptionAnswerSchema, 409: alreadySubscribedSchema },
      },
    },
    async ({ body }, reply) => {
      await subscriptions.subscribe(body);
      return reply.code(201).header("cache-control", "no-store").send({ status: "subscribed" });
    },
  );

  app.post(
    UNSUBSCRIBE_PATH,
    {
      schema: {
        summary: "Leave the mailing list, from the app that joined it. Safe to repeat.",
        body: unsubscribeRequestSchema,
        response: { 200: unsubscribeAnswerSchema },
      },
    },
    async ({ body }, reply) => {
      const removed = await subscriptions.unsubscribe(body.unsubscribeToken);
      return reply.header("cache-control", "no-store").send({ status: removed ? "unsubscribed" : "already_ended" });
    },
  );

  app.get(
    "/staff/subscribers",
    {
      config: { access: "staff" },
      schema: { summary: "List the subscribers", response: { 200: subscriberListSchema } },
    },
    (_request, reply) => sendList(reply, subscriberListSchema, "subscribers", subscriptions.listInPages()),
  );

  await app.register(unsubscribeRoutes, context);
};

const unsubscribeRoutes: Routes = async (app, context) => {
  const subscriptions = createSubscriptionService(context);
  const url = `${UNSUBSCRIBE_PATH}/:token`;
  const params = z.object({ token: z.string() });
  const isWhole = (token: string) => z.uuid().safeParse(token).success;
  const sendPage = (reply: FastifyReply, step: UnsubscribeStep) =>
    reply
      .code(step === "broken" ? 404 : 200)
      .type("text/html; charset=utf-8")
      .header("cache-control", "no-store")
      .send(unsubscribePage(step, context.content.current()?.parkInfo.name));

  // The page's form and a mail program's one-click button each send a body. The link is enough, so it is ignored.
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, _body, done) => done(null));

  // Mail scanners open every link, so opening one changes nothing.
  app.get(
    url,
    { schema: { summary: "Show the page that asks to confirm unsubscribing", params } },
    async ({ params: { token } }, reply) => {
      if (!isWhole(token)) return sendPage(reply, "broken");
      return sendPage(reply, (await subscriptions.isSubscribed(token)) ? "confirm" : "done");
    },
  );

  app.post(
    url,
    { schema: { summary: "Unsubscribe. Safe to repeat.", params } },
    async ({ params: { token } }, reply) => {
      if (!isWhole(token)) return sendPage(reply, "broken");
      await subscriptions.unsubscribe(token);
      return sendPage(reply, "done");
    },
  );
};
