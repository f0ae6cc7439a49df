import { useEffect } from "react";
import { requestToast, subscribeToToasts } from "@/store/toastStore";

export function showSuccess(message) {
  requestToast({ type: "success", message });
}

export function dismissSuccess() {
  requestToast({ type: "dismissSuccess" });
}

export function showError(message, onRetry) {
  requestToast({ type: "error", message, onRetry });
}

export function dismissError(message) {
  requestToast({ type: "dismissError", message });
}

export function useToastRequests(listener) {
  useEffect(() => subscribeToToasts(listener), [listener]);
}
