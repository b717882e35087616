import {ApiError} from '../src/api/errors';

export const REQUEST_OUTCOMES = ['delivered', 'dropped', 'responseLost', 'duplicated', 'delayed'];

/** Holds each request until a test gives it one of `REQUEST_OUTCOMES`, in any order. */
export class FaultyNetwork {
  pendingRequests = [];

  private readonly handleRequest;

  constructor(handleRequest) {
    this.handleRequest = handleRequest;
  }

  sendRequest(request) {
    return new Promise((resolve, reject) => this.pendingRequests.push({request, resolve, reject}));
  }

  /** The requests still travel, but their sender will get no response. */
  disconnectClient() {
    this.pendingRequests = this.pendingRequests.map(({request}) => ({request}));
  }

  settleRequest(index: number, outcome: string) {
    const [{request, resolve, reject}] = this.pendingRequests.splice(index, 1);
    if (outcome === 'duplicated' || outcome === 'delayed') {
      this.pendingRequests.push({request});
    }
    if (outcome !== 'delivered' && outcome !== 'duplicated') {
      reject?.(new ApiError('timeout'));
    }
    if (outcome === 'dropped' || outcome === 'delayed') {
      return;
    }
    try {
      const response = this.handleRequest(request);
      resolve?.(response);
    } catch (error) {
      reject?.(error);
    }
  }
}
