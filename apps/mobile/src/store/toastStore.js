import { createStore } from "zustand/vanilla";

// Requests wait here, because the toast host loads after the first screen.
const toastStore = createStore(() => ({ requests: [] }));

/** `request` is { type, message?, onRetry? }; hooks/toasts.js lists the types. */
export function requestToast(request) {
  toastStore.setState(({ requests }) => ({ requests: [...requests, request] }));
}

/** Passes every waiting and future request to `listener`. Returns unsubscribe(). */
export function subscribeToToasts(listener) {
  function drainRequests({ requests }) {
    if (requests.length === 0) return;
    toastStore.setState({ requests: [] });
    requests.forEach(listener);
  }
  drainRequests(toastStore.getState());
  return toastStore.subscribe(drainRequests);
}
