/**
 * The part of React Native's XMLHttpRequest that axios uses. Import this module before axios,
 * which looks for the global once, when it loads.
 */
export class FakeXhr extends EventTarget {
  /** Called in place of the network, once `send` has returned. */
  static onSend: (xhr: FakeXhr) => void = () => undefined;

  readonly requestHeaders: Record<string, string> = {};
  requestBody: unknown = null;
  isAborted = false;
  status = 0;
  timeout = 0;
  responseText = '';
  onloadend: ((event: Event) => void) | null = null;
  onerror: ((event: Event) => void) | null = null;
  ontimeout: (() => void) | null = null;

  open(): void {
    this.status = 0;
  }

  setRequestHeader(name: string, value: string): void {
    this.requestHeaders[name.toLowerCase()] = value;
  }

  send(body: unknown): void {
    this.requestBody = body;
    queueMicrotask(() => FakeXhr.onSend(this));
  }

  abort(): void {
    this.isAborted = true;
  }

  /** `total` is -1 without a Content-Length. On Android `loaded` stays 0. */
  receiveText(text: string, { loaded = 0, total = -1 } = {}): void {
    this.status = 200;
    this.responseText += text;
    const progress = { loaded, total, lengthComputable: total >= 0 };
    this.dispatchEvent(Object.assign(new Event('progress'), progress));
  }

  complete(): void {
    this.onloadend?.(new Event('loadend'));
  }
}

/** React Native's FormData, which keeps a `{ uri, name, type }` value as it is. */
export class FakeNativeFormData {
  readonly [Symbol.toStringTag] = 'FormData';
  private readonly parts: [string, unknown][] = [];

  append(name: string, value: unknown): void {
    this.parts.push([name, value]);
  }

  getParts(): [string, unknown][] {
    return this.parts;
  }
}

Object.assign(globalThis, { XMLHttpRequest: FakeXhr, FormData: FakeNativeFormData });
