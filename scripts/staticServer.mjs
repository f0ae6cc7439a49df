import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";

/** Serves `directory` on a free loopback port. Returns { url, close }. */
export async function startStaticServer(directory) {
  const server = createServer(sirv(directory, { dev: true, etag: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
