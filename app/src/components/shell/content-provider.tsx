import { useQuery } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { contentQuery } from "@/hooks/content/content-query";
import { ContentContext } from "@/hooks/content/use-content";

/** The one observer of the content query, so that a thousand rows mounting start no requests of their own. */
export function ContentProvider({ children }: PropsWithChildren) {
  const { data } = useQuery({ ...contentQuery, select: (snapshot) => snapshot.content });
  return <ContentContext value={data}>{children}</ContentContext>;
}
