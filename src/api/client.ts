import {createContext, useContext} from 'react';

import type {Operations} from './operations';
import type {TokenManager} from './TokenManager';

export interface ApiClient extends Operations {
  tokens: Pick<TokenManager, 'saveTokens' | 'clearTokens' | 'hasRefreshToken'>;
  /**
   * Calls `listener` when one of the user's evaluations ends. A socket stays open until the last
   * subscriber calls the returned function.
   */
  subscribeToEvaluations(listener: (responseId: string) => void): () => void;
}

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  const api = useContext(ApiClientContext);
  if (api === null) {
    throw new Error('useApiClient was called outside ApiClientContext');
  }
  return api;
}
