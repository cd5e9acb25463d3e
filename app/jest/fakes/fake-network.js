const axios = require("axios");

const listeners = new Set();
const sendForReal = axios.getAdapter("http");
let connected = true;
let interceptor;

/** The phone's connection. While it is up, requests reach the real backend. */
const network = {
  /** Every request made, as "GET /path". */
  requests: [],
  setConnected(isConnected) {
    connected = isConnected;
    for (const listener of listeners) listener({ isConnected });
  },
  /** Stands between the phone and the backend: `(request, send) => response`. */
  intercept(handler) {
    interceptor = handler;
  },
  reset() {
    connected = true;
    interceptor = undefined;
    network.requests = [];
  },
};

axios.defaults.adapter = async (request) => {
  network.requests.push(`${request.method.toUpperCase()} ${request.url}`);
  if (!connected) throw new axios.AxiosError("Network Error", "ERR_NETWORK", request);
  const send = () => sendForReal(request);
  return interceptor ? interceptor(request, send) : send();
};

const expoNetwork = {
  getNetworkStateAsync: async () => ({ isConnected: connected }),
  addNetworkStateListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

/** What guest Wi-Fi answers to every request. */
const loginPage = async (config) => ({
  status: 200,
  headers: { "content-type": "text/html" },
  data: "<html>Log in</html>",
  config,
});

module.exports = { network, loginPage, expoNetwork };
