import type {SecureStore} from '../services/SecureStore';
import {type ApiError, isUnauthorizedError} from './errors';

const REFRESH_TOKEN_KEY = 'refreshToken';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

interface TokenManagerOptions {
  secureStore: SecureStore;
  requestTokens: (refreshToken: string) => Promise<Tokens>;
  onSessionExpired: (error: ApiError) => void;
}

/** Keeps the access token in memory and the refresh token in the secure store. */
export class TokenManager {
  /** Changes at each sign-in and sign-out, so that a late response cannot affect another account. */
  sessionNumber = 0;

  private readonly options: TokenManagerOptions;
  private accessToken: string | null = null;
  private pendingRefresh: Promise<string | null> | null = null;

  constructor(options: TokenManagerOptions) {
    this.options = options;
  }

  /** Resolves to null if no one is signed in. Concurrent callers share one refresh request. */
  async getAccessToken(): Promise<string | null> {
    if (this.accessToken !== null) {
      return this.accessToken;
    }
    const refresh = (this.pendingRefresh ??= this.refreshTokens());
    try {
      return await refresh;
    } finally {
      if (this.pendingRefresh === refresh) {
        this.pendingRefresh = null;
      }
    }
  }

  /** Discards `accessToken` unless a concurrent request has already replaced it. */
  invalidateAccessToken(accessToken: string): void {
    if (this.accessToken === accessToken) {
      this.accessToken = null;
    }
  }

  async hasRefreshToken(): Promise<boolean> {
    return (await this.options.secureStore.getItem(REFRESH_TOKEN_KEY)) !== null;
  }

  async saveTokens({accessToken, refreshToken}: Tokens): Promise<void> {
    await this.options.secureStore.setItem(REFRESH_TOKEN_KEY, refreshToken);
    this.resetSession(accessToken);
  }

  async clearTokens(): Promise<void> {
    this.resetSession(null);
    await this.options.secureStore.removeItem(REFRESH_TOKEN_KEY);
    // A request made during the removal can have started a refresh with the old token.
    this.resetSession(null);
  }

  private resetSession(accessToken: string | null): void {
    this.sessionNumber += 1;
    this.accessToken = accessToken;
    this.pendingRefresh = null;
  }

  private async refreshTokens(): Promise<string | null> {
    const {secureStore, requestTokens, onSessionExpired} = this.options;
    const {sessionNumber} = this;
    const refreshToken = await secureStore.getItem(REFRESH_TOKEN_KEY);
    if (refreshToken === null) {
      return null;
    }
    try {
      const tokens = await requestTokens(refreshToken);
      if (sessionNumber === this.sessionNumber) {
        this.accessToken = tokens.accessToken;
        await secureStore.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken);
      }
      return tokens.accessToken;
    } catch (error) {
      if (isUnauthorizedError(error) && sessionNumber === this.sessionNumber) {
        onSessionExpired(error);
      }
      throw error;
    }
  }
}
