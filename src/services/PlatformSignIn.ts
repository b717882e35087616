export type IdentityProvider = 'apple' | 'google';

export interface PlatformCredential {
  provider: IdentityProvider;
  identityToken: string;
  nonce: string | null;
  authorizationCode: string | null;
}

export interface PlatformSignIn {
  /** The providers that this device and build support. */
  readonly providers: IdentityProvider[];
  /** Shows the provider's sign-in sheet. Resolves to null if the user closes it. */
  requestCredential(provider: IdentityProvider): Promise<PlatformCredential | null>;
}
