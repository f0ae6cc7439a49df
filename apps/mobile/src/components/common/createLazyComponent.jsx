import { useEffect, useState } from "react";

/**
 * Returns a component that renders loadModule()[exportName] once it has loaded.
 * React.lazy would hold its Suspense fallback for at least 300 ms.
 */
export function createLazyComponent(
  loadModule,
  { exportName = "default", Fallback } = {},
) {
  let loadedState = {};

  async function loadComponent() {
    loadedState = { Component: (await loadModule())[exportName] };
    return loadedState;
  }

  return function LazyComponent(props) {
    const [{ Component, error }, setState] = useState(loadedState);
    useEffect(() => {
      if (Component) return;
      loadComponent().then(setState, (loadError) =>
        setState({ error: loadError }),
      );
    }, [Component]);

    if (error) throw error;
    if (Component) return <Component {...props} />;
    return Fallback ? <Fallback {...props} /> : null;
  };
}
