import FormData from 'react-native/Libraries/Network/FormData';

interface SentRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: unknown;
  timeout: number;
}

type Reply = {status: number; body?: unknown} | 'network_error' | 'timeout';

/** Replaces the global `XMLHttpRequest`, which axios uses on a phone. Returns the request log. */
export function interceptHttp(getReply: (request: SentRequest) => Reply | Promise<Reply>) {
  const requests: SentRequest[] = [];

  globalThis.XMLHttpRequest = class {
    request = {headers: {}};
    onloadend = null;

    open(method, url) {
      Object.assign(this.request, {method, url});
    }

    setRequestHeader(name, value) {
      this.request.headers[name] = value;
    }

    async send(body) {
      const request = {...this.request, body, timeout: this.timeout};
      requests.push(request);
      const reply = await getReply(request);
      if (reply === 'network_error') {
        this.onerror();
      } else if (reply === 'timeout') {
        this.ontimeout();
      } else {
        Object.assign(this, {status: reply.status, responseText: JSON.stringify(reply.body) ?? ''});
        this.onloadend();
      }
    }
  };
  return requests;
}

// axios reads both globals when it loads, so import this module before the API client.
globalThis.FormData = FormData;
interceptHttp(() => 'network_error');
