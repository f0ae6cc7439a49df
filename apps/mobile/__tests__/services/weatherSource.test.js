import { once } from "node:events";
import { createServer } from "node:http";
import { runInThisContext } from "node:vm";
import { createOpenMeteoSource } from "@/services/weatherSource";

const CURRENT = { temperature_2m: 12.3, precipitation: 0, weather_code: 61 };
const REQUEST_PATH =
  "/v1/forecast?latitude=-23.55&longitude=-46.63&current=temperature_2m,precipitation,weather_code";

describe("against a loopback server", () => {
  const handleRequest = jest.fn();
  let server;

  function setResponse(status, body) {
    handleRequest.mockImplementation((request, response) => {
      response.writeHead(status);
      response.end(typeof body === "string" ? body : JSON.stringify(body));
    });
  }

  function getCurrent(options) {
    const baseUrl = `http://127.0.0.1:${server.address().port}`;
    return createOpenMeteoSource({ baseUrl, ...options }).getCurrent(
      -23.55,
      -46.63,
    );
  }

  beforeEach(async () => {
    // Expo's fetch has no network under Jest, so take Node's from the main realm.
    globalThis.fetch = runInThisContext("fetch");
    handleRequest.mockReset();
    server = createServer(handleRequest).listen(0, "127.0.0.1");
    await once(server, "listening");
  });

  afterEach(async () => {
    server.close().closeAllConnections();
    await once(server, "close");
  });

  test("sends one GET with the coordinates and literal commas", async () => {
    setResponse(200, { current: CURRENT });

    await getCurrent();

    const requests = handleRequest.mock.calls.map(
      ([{ method, url }]) => `${method} ${url}`,
    );
    expect(requests).toEqual([`GET ${REQUEST_PATH}`]);
  });

  test("returns the reading of a valid response", async () => {
    setResponse(200, { current: CURRENT });

    expect(await getCurrent()).toEqual({
      weatherCode: 61,
      temperatureC: 12.3,
      precipitationMm: 0,
    });
  });

  test.each([400, 429, 503])("rejects status %i", async (status) => {
    setResponse(status, { error: true, reason: "Refused" });

    await expect(getCurrent()).rejects.toThrow(`status ${status}`);
  });

  test("rejects HTML with status 200", async () => {
    setResponse(200, "<html>Sign in to the Wi-Fi</html>");

    await expect(getCurrent()).rejects.toMatchObject({ name: "SyntaxError" });
  });

  test("rejects a response without current", async () => {
    setResponse(200, {});

    await expect(getCurrent()).rejects.toThrow("not a finite number");
  });

  describe.each(Object.keys(CURRENT))("current.%s", (field) => {
    test.each([null, undefined, "3"])("rejects the value %p", async (value) => {
      setResponse(200, { current: { ...CURRENT, [field]: value } });

      await expect(getCurrent()).rejects.toThrow(`current.${field}`);
    });
  });

  test("times out when the server sends no headers", async () => {
    await expect(getCurrent({ timeoutMs: 200 })).rejects.toThrow("timed out");
  });

  test("times out when the server hangs during the body", async () => {
    handleRequest.mockImplementation((request, response) =>
      response.write('{"current":'),
    );

    await expect(getCurrent({ timeoutMs: 200 })).rejects.toThrow("timed out");
  });
});

describe("with the default options", () => {
  const readJson = jest.fn();

  beforeEach(() => {
    jest.useFakeTimers();
    globalThis.fetch = jest.fn(async () => ({ ok: true, json: readJson }));
  });

  afterEach(() => jest.useRealTimers());

  test("requests api.open-meteo.com without cookies", async () => {
    readJson.mockResolvedValue({ current: CURRENT });

    await createOpenMeteoSource().getCurrent(-23.55, -46.63);

    expect(fetch).toHaveBeenCalledWith(
      `https://api.open-meteo.com${REQUEST_PATH}`,
      expect.objectContaining({ credentials: "omit" }),
    );
  });

  test("aborts and rejects after 8 s even if the body read never settles", async () => {
    readJson.mockReturnValue(new Promise(() => {}));
    const onRejected = jest.fn();
    createOpenMeteoSource().getCurrent(0, 0).catch(onRejected);

    await jest.advanceTimersByTimeAsync(7999);
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onRejected).toHaveBeenCalledTimes(1);
    expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
  });
});
