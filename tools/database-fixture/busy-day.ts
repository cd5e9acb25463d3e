import { randomUUID } from "node:crypto";
import type { RefundedTickets } from "@park/domain/orders/office-schema";
import type { OrderAnswer } from "@park/domain/orders/order-schema";
import { ordersApi } from "../../backend/src/__tests__/support/purchases";
import { asStaff, startTestServer, type TestServer } from "../../backend/src/__tests__/support/test-server";
import { waitForBulkTurn } from "../../backend/src/payments/bulk-pace";
import { type CardProcessor, ProcessorUnavailable } from "../../backend/src/payments/card-processor";
import { createLocalProcessor } from "../../backend/src/stand-in/local-processor";

const noAnswer = () => Promise.reject(new ProcessorUnavailable());

/** Leaves an order in every state, admissions and subscribers. Returns the orders that have come to an end. */
export async function liveThroughBusyDay({ app, db }: TestServer): Promise<OrderAnswer[]> {
  const post = (url: string, payload: object) => app.inject({ method: "POST", url, payload, headers: asStaff });
  const { buy, cancel, move } = ordersApi(app);
  const local = createLocalProcessor(db);

  async function withProcessor<Result>(
    faults: Partial<CardProcessor>,
    work: (app: TestServer["app"]) => Promise<Result>,
  ) {
    const server = await startTestServer({ db, processor: { ...local, ...faults } });
    return work(server.app).finally(server.stop);
  }

  async function refunded(faults: Partial<CardProcessor>, tickets?: RefundedTickets[]): Promise<OrderAnswer> {
    const order = await buy();
    const payload = { orderNumber: order.orderNumber, tickets };
    await withProcessor(faults, (faulty) =>
      faulty.inject({ method: "POST", url: "/staff/refunds", payload, headers: asStaff }),
    );
    return order;
  }

  const entered = await buy();
  const partlyEntered = await buy({ buyer: { name: "Zoë O'Brien-Nuñez 🦁", email: "Zoe@Example.org" } });
  await post("/gate/scans", { id: randomUUID(), ticket: entered.codePayload });
  await post("/gate/scans", { id: randomUUID(), ticket: partlyEntered.codePayload, people: 1 });

  const moved = await buy();
  await move(moved.id, "2027-06-16");
  await post("/tickets/find", { orderNumber: moved.orderNumber, email: "eve@example.org" });

  await post("/subscriptions", { email: "ada@example.org", firstName: "Ada", consent: true });
  await post("/subscriptions", { email: "Zoe@Example.org", consent: true });

  // Pending: with no payment yet, with one that was never confirmed, and with a charge that we never heard of.
  const lostAnswer: CardProcessor["confirm"] = (...args) => local.confirm(...args).then(noAnswer);
  const pendingBy = {
    "No payment": { open: noAnswer },
    Unconfirmed: { confirm: noAnswer },
    Charged: { confirm: lostAnswer },
  };
  for (const [name, faults] of Object.entries(pendingBy)) {
    await withProcessor(faults, (faulty) => ordersApi(faulty).buy({ buyer: { name, email: "pending@example.org" } }));
  }

  await waitForBulkTurn(db, 1);

  return [
    entered,
    partlyEntered,
    moved,
    await buy({ visitDate: "2027-07-10", lines: [{ ticketTypeId: "night", qty: 2 }], expectedTotalMinor: 9100 }),
    await buy({ lines: [{ ticketTypeId: "infant", qty: 1 }], expectedTotalMinor: 0, paymentToken: undefined }),
    await buy({ paymentToken: "decline" }),
    await cancel(randomUUID()),
    await refunded({}),
    await refunded({ refund: noAnswer }),
    await refunded({
      refund: (payment, claim) =>
        local
          .refund(payment, claim)
          .then(() => ({ status: "paid", refunds: { returnedMinor: 0, pendingMinor: claim.dueMinor } })),
    }),
    await refunded({}, [{ ticketTypeId: "child", refundedQty: 1 }]),
    await refunded({ refund: local.check }),
  ];
}
