import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { monthsAfter, productOf } from '@agency/core/billing/purchases';
import { jwtVerify } from 'jose';
import { bearerOf, listen } from './listen';

const PACKAGE = 'test.agency.app';
const EMAIL = 'verifier@example.test';
const BASE = `/androidpublisher/v3/applications/${PACKAGE}/purchases`;
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Answers as Google's token endpoint and the Play Developer API are documented to. */
export async function startGooglePlay(now, folder) {
  const subscriptions = new Map();
  const accessTokens = new Map();
  const failure = (code) => [code, { error: { code } }];

  async function grant(form) {
    const expected = {
      issuer: EMAIL,
      audience: `${server.url}/token`,
      currentDate: now(),
      requiredClaims: ['exp'],
    };
    const assertion = await jwtVerify(form.get('assertion'), publicKey, expected).catch(() => null);
    const valid =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      assertion?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (!valid) return [400, { error: 'invalid_grant' }];
    const token = randomUUID();
    accessTokens.set(token, now().getTime() + 3_599_000);
    return [200, { access_token: token, expires_in: 3599, token_type: 'Bearer' }];
  }

  const server = await listen((request, body) => {
    if (request.url === '/token') return grant(new URLSearchParams(body));
    if (!(accessTokens.get(bearerOf(request)) > now().getTime())) return failure(401);
    const [, path, token, action] = /^(.*)\/tokens\/([^:]+)(.*)$/.exec(request.url);
    const held = subscriptions.get(token);
    if (!held) return failure(400);
    if (held.gone) return failure(410);
    if (request.method === 'GET' && path === `${BASE}/subscriptionsv2`) return [200, held];
    const isOwnProduct = held.lineItems.some((item) => path === `${BASE}/subscriptions/${item.productId}`);
    if (request.method !== 'POST' || action !== ':acknowledge' || !isOwnProduct) return failure(404);
    if (server.refusesAcknowledgement) return failure(503);
    const named = JSON.parse(body).externalAccountIds?.obfuscatedAccountId;
    if (named && !held.outOfAppPurchaseContext) return failure(400);
    if (named) held.externalAccountIdentifiers = { obfuscatedExternalAccountId: named };
    delete held.outOfAppPurchaseContext;
    held.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return [204];
  });

  function buy(agencyId, seats, { sandbox = false } = {}) {
    const item = (count, expiryTime) => ({
      productId: productOf(count),
      expiryTime,
      autoRenewingPlan: { autoRenewEnabled: true },
    });
    const held = () => subscriptions.get(purchase.receipt);
    const enter = (state) => (held().subscriptionState = `SUBSCRIPTION_STATE_${state}`);
    const inForce = () => held().lineItems.findLast((entry) => entry.expiryTime);
    function issue(lineItems, linkedPurchaseToken) {
      if (linkedPurchaseToken) {
        purchase.refund();
        held().canceledStateContext = { replacementCancellation: {} };
      }
      purchase.receipt = `token.${randomUUID()}`;
      subscriptions.set(purchase.receipt, {
        kind: 'androidpublisher#subscriptionPurchaseV2',
        startTime: now().toISOString(),
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.agencyId },
        testPurchase: sandbox ? {} : undefined,
        linkedPurchaseToken,
        lineItems,
      });
    }
    const purchase = {
      receipt: '',
      agencyId,
      held,
      enter,
      upgrade: (count) => issue([item(count, inForce().expiryTime)], purchase.receipt),
      downgrade(count) {
        const leaving = {
          ...inForce(),
          autoRenewingPlan: {},
          deferredItemReplacement: { productId: productOf(count) },
        };
        issue([leaving, item(count)], purchase.receipt);
      },
      resubscribeInStore() {
        const outOfAppPurchaseContext = {
          expiredPurchaseToken: purchase.receipt,
          expiredExternalAccountIdentifiers: held().externalAccountIdentifiers,
        };
        issue([item(seats, monthsAfter(now().toISOString(), 1))]);
        Object.assign(held(), { externalAccountIdentifiers: undefined, outOfAppPurchaseContext });
      },
      renew() {
        const ending = inForce();
        delete ending.deferredItemReplacement;
        held().lineItems.at(-1).expiryTime = monthsAfter(ending.expiryTime, 1);
        enter('ACTIVE');
      },
      cancel() {
        inForce().autoRenewingPlan = {};
        enter('CANCELED');
      },
      enterGrace: () => enter('IN_GRACE_PERIOD'),
      keepRetrying: () => enter('ON_HOLD'),
      expire() {
        inForce().autoRenewingPlan = {};
        enter('EXPIRED');
      },
      refund() {
        inForce().expiryTime = now().toISOString();
        purchase.expire();
      },
    };
    issue([item(seats, monthsAfter(now().toISOString(), 1))]);
    return purchase;
  }

  const env = {
    GOOGLE_PLAY_PACKAGE: PACKAGE,
    GOOGLE_PLAY_KEY_FILE: join(folder, 'account.json'),
    GOOGLE_PLAY_URL: server.url,
  };
  const account = {
    type: 'service_account',
    client_email: EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${server.url}/token`,
  };
  await writeFile(env.GOOGLE_PLAY_KEY_FILE, JSON.stringify(account));
  return Object.assign(server, { env, buy, refusesAcknowledgement: false });
}
