import Fastify from 'fastify';
import {
  SignJWT,
  exportJWK,
  exportPKCS8,
  generateKeyPair,
  jwtVerify,
  type CryptoKey,
  type GenerateKeyPairResult,
  type JWTPayload,
} from 'jose';
import { randomUUID } from 'node:crypto';
import { BUNDLE_ID, type StandIn, type StandInOptions } from './standIn';

const ISSUER = 'https://appleid.apple.com';
const TEAM_ID = 'STANDINTEAM';
const CLIENT_KEY_ID = 'STANDINKEY';
const SIGNING_KEY = { alg: 'RS256', kid: 'stand-in' };
const TOKEN_LIFETIME_SECONDS = 600;

type Form = { Body: URLSearchParams };

export interface AppleStandIn extends StandIn {
  /** What an iPhone hands the app once its owner agrees. `claims` and `key` replace the genuine ones. */
  authorize(
    claims: JWTPayload,
    key?: CryptoKey,
  ): Promise<{ identity_token: string; authorization_code: string }>;
  /** Whose tokens were revoked. */
  revokedSubjects: (string | undefined)[];
  /** While set, every call is answered with a 503. */
  isDown?: boolean;
}

/** An issuer with keys of its own, so that the server's real checks run. */
export async function startAppleStandIn({
  clock,
}: Pick<StandInOptions, 'clock'>): Promise<AppleStandIn> {
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  // RSA keys are slow to make, and most stacks never need them.
  let madeKeys: Promise<GenerateKeyPairResult> | undefined;
  const issuerKeys = (): Promise<GenerateKeyPairResult> =>
    (madeKeys ??= generateKeyPair(SIGNING_KEY.alg));
  const subjectsByCode = new Map<string | null, string | undefined>();
  const subjectsByToken = new Map<string | null, string | undefined>();

  async function sign(claims: JWTPayload, key?: CryptoKey): Promise<string> {
    const iat = Math.floor(clock.now().getTime() / 1000);
    const exp = iat + TOKEN_LIFETIME_SECONDS;
    return new SignJWT({ iss: ISSUER, aud: BUNDLE_ID, iat, exp, ...claims })
      .setProtectedHeader(SIGNING_KEY)
      .sign(key ?? (await issuerKeys()).privateKey);
  }

  async function isOurClient(form: URLSearchParams): Promise<boolean> {
    const secret = await jwtVerify(
      form.get('client_secret') ?? '',
      clientKeys.publicKey,
      {
        issuer: TEAM_ID,
        subject: BUNDLE_ID,
        audience: ISSUER,
        requiredClaims: ['iat', 'exp'],
        currentDate: clock.now(),
      },
    ).catch(() => undefined);
    return (
      secret?.protectedHeader.kid === CLIENT_KEY_ID &&
      form.get('client_id') === BUNDLE_ID
    );
  }

  const http = Fastify({ forceCloseConnections: true });
  http.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, new URLSearchParams(body)),
  );
  http.addHook<Form>('preHandler', async (request, reply) => {
    if (standIn.isDown) return reply.code(503).send('Service Unavailable');
    if (request.method === 'POST' && !(await isOurClient(request.body)))
      return reply.code(400).send({ error: 'invalid_client' });
  });
  http.get('/auth/keys', async () => ({
    keys: [
      { ...(await exportJWK((await issuerKeys()).publicKey)), ...SIGNING_KEY },
    ],
  }));
  http.post<Form>('/auth/token', async ({ body }, reply) => {
    const sub = subjectsByCode.get(body.get('code'));
    if (body.get('grant_type') !== 'authorization_code')
      return reply.code(400).send({ error: 'unsupported_grant_type' });
    if (!subjectsByCode.delete(body.get('code')))
      return reply.code(400).send({ error: 'invalid_grant' });
    const refresh_token = randomUUID();
    subjectsByToken.set(refresh_token, sub);
    return { refresh_token, id_token: await sign({ sub }) };
  });
  http.post<Form>('/auth/revoke', async ({ body }, reply) => {
    standIn.revokedSubjects.push(subjectsByToken.get(body.get('token')));
    return reply.send();
  });

  const standIn: AppleStandIn = {
    async authorize(claims, key) {
      const authorization_code = randomUUID();
      subjectsByCode.set(authorization_code, claims.sub);
      return { identity_token: await sign(claims, key), authorization_code };
    },
    revokedSubjects: [],
    settings: {
      APPLE_URL: await http.listen({ host: '127.0.0.1', port: 0 }),
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: CLIENT_KEY_ID,
      APPLE_PRIVATE_KEY: await exportPKCS8(clientKeys.privateKey),
      IOS_BUNDLE_ID: BUNDLE_ID,
    },
    routes: [],
    reset: () => void standIn.revokedSubjects.splice(0),
    stop: () => http.close(),
  };
  return standIn;
}
