import type { FindRequest } from "@park/domain/orders/order-schema";
import { useMutation } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { knownErrorCode } from "@/api/api-client";
import { findOrder } from "@/api/orders-api";
import { dispatchPurchaseAtom } from "@/atoms/ticket-atoms";
import { useReportedSave } from "../ui/use-feedback";

export function useFindTickets() {
  const { t } = useTranslation();
  const dispatch = useSetAtom(dispatchPurchaseAtom);
  const report = useReportedSave();

  const { mutate, isPending, error } = useMutation({
    /** Resolves with the order once it is stored on this phone. */
    async mutationFn(request: FindRequest) {
      const order = await findOrder(request);
      return (await report(dispatch({ type: "found", order, email: request.email }))) ? order : undefined;
    },
  });

  const code = knownErrorCode(error, ["not_found", "rate_limited"]) ?? "unanswered";
  return { find: mutate, isFinding: isPending, problem: error && t(`tickets.find.problems.${code}`) };
}
