import type { Schemas } from '@/api/types';

import { Refusal } from './refusal';

const CODE_LIFETIME_S = 600;
const MAX_ATTEMPT_COUNT = 5;

interface IssuedCode {
  code: string;
  expiresAtMs: number;
  attemptCount: number;
}

export class FakeAuth {
  readonly usersByEmail = new Map<string, Schemas['User']>();

  private readonly codesByEmail = new Map<string, IssuedCode>();
  private readonly usersByToken = new Map<string, Schemas['User']>();
  private sequence = 0;

  issueCode({ email }: Schemas['CodeRequest']): Schemas['CodeRequestReceipt'] {
    this.codesByEmail.set(email.toLowerCase(), {
      code: String(123_456 + this.sequence++),
      expiresAtMs: Date.now() + CODE_LIFETIME_S * 1000,
      attemptCount: 0,
    });
    return { expiresInS: CODE_LIFETIME_S };
  }

  /** The code in the latest email to `email`. */
  getLatestCode(email: string): string {
    const issued = this.codesByEmail.get(email);
    if (!issued) throw new Error(`No code was issued to ${email}`);
    return issued.code;
  }

  verifyCode(body: Schemas['CodeVerification']): Schemas['SignInResult'] {
    const email = body.email.toLowerCase();
    const issued = this.codesByEmail.get(email);
    const isValid =
      issued &&
      issued.attemptCount++ < MAX_ATTEMPT_COUNT &&
      Date.now() < issued.expiresAtMs &&
      issued.code === body.code;
    if (!isValid) throw new Refusal(400, 'invalid_code');

    this.codesByEmail.delete(email);
    const user = this.usersByEmail.get(email) ?? {
      id: `user-${this.sequence++}`,
      email,
    };
    const token = `token-${this.sequence++}`;
    this.usersByEmail.set(email, user);
    this.usersByToken.set(token, user);
    return { token, user };
  }

  authenticate(authorization: unknown): Schemas['User'] {
    const token = String(authorization).replace('Bearer ', '');
    const user = this.usersByToken.get(token);
    if (!user || this.usersByEmail.get(user.email) !== user)
      throw new Refusal(401, 'unauthorized');
    return user;
  }

  expireTokens(): void {
    this.usersByToken.clear();
  }
}
