/** Tracks the last request for each record, so that a slower, older response is ignored. */
export class LatestRequests {
  private readonly requestIds = new Map<string, string>();

  track(requestId: string, recordIds: string[]): void {
    recordIds.forEach((id) => this.requestIds.set(id, requestId));
  }

  /** Returns those of `recordIds` that no later request has asked for. */
  filterCurrent(requestId: string, recordIds: string[]): string[] {
    return recordIds.filter((id) => this.requestIds.get(id) === requestId);
  }
}
