import { eraseAllData } from "@/workflows/erase";
import { ALL_TOPICS, useAction } from "./useAction";

export function useErase() {
  return useAction({
    perform: eraseAllData,
    invalidates: ALL_TOPICS,
    errorKey: "errors.deleteFailed",
  });
}
