import { act, waitFor } from '@testing-library/react-native';

/** Records uploads, which `FakeApi` does not see because they report progress. */
export class FakeXmlHttpRequest {
  static requests: FakeXmlHttpRequest[] = [];
  url = '';
  headers: Record<string, string> = {};
  upload = { onprogress: (_event: { loaded: number; total: number }) => {} };
  onload = () => {};
  onerror = () => {};
  onabort = () => {};
  open = (_method: string, url: string) => (this.url = url);
  abort = jest.fn(() => this.onabort());
  getResponseHeader = () => null;
  setRequestHeader = (name: string, value: string) => (this.headers[name] = value);
  send = () => FakeXmlHttpRequest.requests.push(this);

  respond(status: number, body: object): Promise<void> {
    return act(async () =>
      Object.assign(this, { status, responseText: JSON.stringify(body) }).onload(),
    );
  }
}

export function installFakeXmlHttpRequest(): void {
  FakeXmlHttpRequest.requests = [];
  Object.assign(globalThis, { XMLHttpRequest: FakeXmlHttpRequest });
}

export function waitForUpload(index: number): Promise<FakeXmlHttpRequest> {
  return waitFor(() => {
    const request = FakeXmlHttpRequest.requests[index];
    if (!request) throw new Error(`upload ${index} has not started`);
    return request;
  });
}
