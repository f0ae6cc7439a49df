import { useQuery } from "@tanstack/react-query";
import { getThumbnailUri } from "@/workflows/photos";
import { useServices } from "./useServices";

export function usePhotoUri(filePath) {
  const { files } = useServices();
  return useQuery({
    queryKey: ["photoUri", filePath],
    queryFn: () => files.getUri(filePath),
  });
}

export function useThumbnailUri(filePath) {
  const services = useServices();
  return useQuery({
    queryKey: ["thumbnailUri", filePath],
    queryFn: () => getThumbnailUri(services, filePath),
  });
}
