import type { Auth, AuthUser } from '@/services/auth';
import type { AuthFailure } from '@/services/authResult';

export interface FakeAuth extends Auth {
  /** While set, each request to the server fails with it. */
  failure: AuthFailure | null;
  readonly deletedUserIds: string[];
  readonly passwordResetEmails: string[];
  addAccount(user: AuthUser, password: string): void;
  /** Changes the user from outside the app, as a refused token refresh does with null. */
  setUser(user: AuthUser | null): void;
}

/** Behaves like a Firebase project with email enumeration protection. */
export function createFakeAuth(initialUser: AuthUser | null = null): FakeAuth {
  const accountsByEmail = new Map<string, { user: AuthUser; password: string }>();
  const listeners = new Set<(user: AuthUser | null) => void>();
  let currentUser = initialUser;

  const fake: FakeAuth = {
    failure: null,
    deletedUserIds: [],
    passwordResetEmails: [],

    addAccount: (user, password) => void accountsByEmail.set(user.email, { user, password }),

    setUser(user) {
      currentUser = user;
      listeners.forEach((listener) => listener(user));
    },

    subscribe(listener) {
      listeners.add(listener);
      listener(currentUser);
      return () => void listeners.delete(listener);
    },

    async signIn({ email, password }) {
      if (fake.failure) return fake.failure;
      const account = accountsByEmail.get(email);
      if (account?.password !== password) return 'invalidCredentials';
      fake.setUser(account.user);
      return 'success';
    },

    async createAccount({ email, password }) {
      if (fake.failure) return fake.failure;
      if (accountsByEmail.has(email)) return 'emailInUse';
      fake.addAccount({ id: `user-${email}`, email, displayName: '' }, password);
      return fake.signIn({ email, password });
    },

    // Like the Auth emulator, accepts the token's claims as plain JSON.
    async signInWithGoogle(idToken) {
      if (fake.failure) return fake.failure;
      const claims = JSON.parse(idToken) as { sub: string; email: string; name: string };
      fake.setUser({ id: claims.sub, email: claims.email, displayName: claims.name });
      return 'success';
    },

    async sendPasswordReset(email) {
      if (fake.failure) return fake.failure;
      fake.passwordResetEmails.push(email);
      return 'success';
    },

    signOut: async () => fake.setUser(null),

    async deleteAccount() {
      if (fake.failure || !currentUser) return 'unconfirmed';
      accountsByEmail.delete(currentUser.email);
      fake.deletedUserIds.push(currentUser.id);
      return 'deleted';
    },
  };
  return fake;
}
