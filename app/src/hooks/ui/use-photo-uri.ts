import { skipToken, useQuery } from "@tanstack/react-query";
import { resolvePhotoFile } from "@/services/photos/photo-files";

/** A stored photo's uri: undefined while it is looked up or with no name, null if the file is gone. */
export function usePhotoUri(name: string | undefined): string | null | undefined {
  return useQuery({
    queryKey: ["photo-file", name],
    queryFn: name === undefined ? skipToken : () => resolvePhotoFile(name),
    networkMode: "always",
    staleTime: Infinity,
  }).data;
}
