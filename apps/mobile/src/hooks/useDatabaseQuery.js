import { useQuery } from "@tanstack/react-query";
import { useServices } from "./useServices";

/** queryKey[0] is the topic that a write invalidates, such as "records". */
export function useDatabaseQuery(queryKey, readData, options) {
  const { database } = useServices();
  return useQuery({ queryKey, queryFn: () => readData(database), ...options });
}
