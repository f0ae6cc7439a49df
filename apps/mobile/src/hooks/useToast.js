import { useEffect } from "react";
import { requestToast, subscribeToToasts } from "@/store/toastStore";

const toastActions = {
  showSuccess: (message) => requestToast({ type: "success", message }),
  showError: (message, onRetry) =>
    requestToast({ type: "error", message, onRetry }),
  dismissError: (message) => requestToast({ type: "dismiss", message }),
};

export function useToast() {
  return toastActions;
}

export function useToastRequests(listener) {
  useEffect(() => subscribeToToasts(listener), [listener]);
}
