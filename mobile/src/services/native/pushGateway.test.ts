import { RECONNECT_DELAY_MS } from "./eventStream";
import { createPushGateway } from "./pushGateway";

// react-native-sse runs for real above a stub of XMLHttpRequest.

let streamRequests;

class XMLHttpRequestStub {
  static LOADING = 3;
  static DONE = 4;
  headers = {};
  responseText = "";
  isOpen = false;

  open(_method, url) {
    this.url = url;
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  send() {
    this.isOpen = true;
    streamRequests.push(this);
  }

  abort() {
    this.isOpen = false;
  }

  receiveText(text) {
    Object.assign(this, { status: 200, readyState: 3, responseText: this.responseText + text });
    this.onreadystatechange();
  }

  finishResponse(status) {
    Object.assign(this, { status, readyState: 4, isOpen: false });
    this.onreadystatechange();
    if (status === 0) this.onerror();
  }
}

const getOpenStreams = () => streamRequests.filter(request => request.isOpen);

let gateway, httpAdapter, handler, setForeground;

async function registerAndConnect() {
  await gateway.register("installation", "ios");
  jest.advanceTimersByTime(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.XMLHttpRequest = XMLHttpRequestStub;
  streamRequests = [];
  httpAdapter = jest.fn(async () => ({ status: 204, headers: {} }));
  handler = jest.fn();

  const device = { isInForeground: jest.fn(() => true), onForegroundChange: jest.fn() };
  setForeground = isInForeground => {
    device.isInForeground.mockReturnValue(isInForeground);
    device.onForegroundChange.mock.lastCall[0](isInForeground);
    jest.advanceTimersByTime(0);
  };
  gateway = createPushGateway({
    config: { apiBaseUrl: "https://api.example.com" },
    device,
    httpAdapter,
    secureStorage: { getToken: async () => "secret" },
  });
  gateway.onMessage(handler);
});

afterEach(() => jest.useRealTimers());

test("register puts the installation token", async () => {
  await registerAndConnect();

  expect(httpAdapter.mock.lastCall[0]).toMatchObject({
    method: "put",
    baseURL: "https://api.example.com",
    url: "/v1/push-tokens",
    headers: { Authorization: "Bearer secret" },
    data: JSON.stringify({ token: "installation", platform: "ios" }),
  });
});

test("register opens the event stream with the bearer token", async () => {
  await registerAndConnect();

  expect(getOpenStreams()).toMatchObject([
    { url: "https://api.example.com/v1/events", headers: { Authorization: "Bearer secret" } },
  ]);
});

test("the stream opens although registering fails", async () => {
  httpAdapter.mockRejectedValue(new Error("Network Error"));

  await expect(gateway.register("installation", "ios")).rejects.toThrow("Network Error");
  jest.advanceTimersByTime(0);

  expect(getOpenStreams()).toHaveLength(1);
});

test("registering twice keeps one stream", async () => {
  await registerAndConnect();

  await registerAndConnect();

  expect(getOpenStreams()).toHaveLength(1);
});

test("a changed event is a message, and a heartbeat is not", async () => {
  await registerAndConnect();
  streamRequests[0].receiveText(": connected\n\n");
  handler.mockClear();

  streamRequests[0].receiveText("event: changed\ndata: {}\n\n");
  streamRequests[0].receiveText(": heartbeat\n\n");

  expect(handler.mock.calls).toEqual([[{ type: "changed" }]]);
});

test.each([
  ["a network error", 0],
  ["the end of the response", 200],
  ["a 503", 503],
])("reconnects once after %s", async (_description, status) => {
  await registerAndConnect();

  streamRequests[0].finishResponse(status);
  jest.advanceTimersByTime(3 * RECONNECT_DELAY_MS);

  expect(streamRequests.map(request => request.isOpen)).toEqual([false, true]);
});

test("a reconnect is a message, since events may have been missed", async () => {
  await registerAndConnect();
  streamRequests[0].finishResponse(0);
  jest.advanceTimersByTime(RECONNECT_DELAY_MS + 1);

  streamRequests[1].receiveText(": connected\n\n");

  expect(handler).toHaveBeenCalledTimes(1);
});

test("a refused bearer token is a message, so that a sync learns the reason", async () => {
  await registerAndConnect();

  streamRequests[0].finishResponse(401);

  expect(handler).toHaveBeenCalledTimes(1);
});

test("the stream closes in the background", async () => {
  await registerAndConnect();

  setForeground(false);

  expect(getOpenStreams()).toEqual([]);
});

test("a background launch opens the stream only on foreground", async () => {
  setForeground(false);
  await registerAndConnect();
  expect(streamRequests).toEqual([]);

  setForeground(true);

  expect(getOpenStreams()).toHaveLength(1);
});

test("unregister deletes the installation token", async () => {
  await registerAndConnect();

  await gateway.unregister();

  expect(httpAdapter.mock.lastCall[0]).toMatchObject({
    method: "delete",
    url: "/v1/push-tokens",
    headers: { Authorization: "Bearer secret" },
  });
});

test("unregister cancels a pending reconnect", async () => {
  await registerAndConnect();
  streamRequests[0].finishResponse(503);

  await gateway.unregister();
  jest.advanceTimersByTime(3 * RECONNECT_DELAY_MS);

  expect(getOpenStreams()).toEqual([]);
});

test("unregister supersedes a register that is still reading the bearer token", async () => {
  await Promise.all([gateway.register("installation", "ios"), gateway.unregister()]);
  jest.advanceTimersByTime(0);

  expect(streamRequests).toEqual([]);
  expect(httpAdapter).not.toHaveBeenCalled();
});
