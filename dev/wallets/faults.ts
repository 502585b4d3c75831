/**
 * An HTTP status to answer with; a connection that is dropped before or after the request
 * takes effect; or a function, which holds the request until its promise resolves.
 */
type Fault = number | 'drop_request' | 'drop_response' | (() => Promise<void>);

/** Decides which of a stand-in's requests fail. */
export class FaultInjector {
  /** Applies to every request until it is unset. */
  outage: Fault | undefined;
  /** One for each of the next requests. */
  readonly queue: Fault[] = [];

  async takeFault() {
    const fault = this.queue.shift() ?? this.outage;
    if (typeof fault !== 'function') return fault;
    await fault();
    return undefined;
  }
}
