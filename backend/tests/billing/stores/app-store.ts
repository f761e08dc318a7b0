import { generateKeyPairSync, randomInt } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { monthsAfter, productOf } from '@agency/core/billing/purchases';
import { jwtVerify } from 'jose';
import { makeRoot, makeSigner } from './certificates';
import { bearerOf, listen } from './listen';

const BUNDLE_ID = 'test.agency.app';
const newId = () => String(randomInt(1e13, 1e14));

/** Answers as the App Store Server API is documented to. */
export async function startAppStore(now, folder) {
  const root = await makeRoot();
  const sign = await makeSigner(root);
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map();
  const monthAfter = (time) => Date.parse(monthsAfter(new Date(time).toISOString(), 1));
  const signed = (fields, signer = sign) => signer({ ...fields, signedDate: now().getTime() });

  async function authorised(request) {
    const expected = {
      issuer: 'issuer',
      audience: 'appstoreconnect-v1',
      currentDate: now(),
      requiredClaims: ['exp'],
    };
    const token = await jwtVerify(bearerOf(request), publicKey, expected).catch(() => null);
    return token?.payload.bid === BUNDLE_ID && token.protectedHeader.kid === 'KEY1';
  }

  const server = await listen(async (request) => {
    if (!(await authorised(request))) return [401];
    const [, environment, id] = /^\/(\w+)\/inApps\/v1\/subscriptions\/(\d+)$/.exec(request.url) ?? [];
    const held = subscriptions.get(id);
    if (held?.transaction.environment !== environment) {
      return [404, { errorCode: 4040010, errorMessage: 'Transaction id not found.' }];
    }
    const last = {
      originalTransactionId: id,
      status: held.status,
      signedTransactionInfo: await signed(held.transaction),
      signedRenewalInfo: await signed(held.renewal),
    };
    return [
      200,
      {
        environment,
        bundleId: BUNDLE_ID,
        data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [last] }],
      },
    ];
  });

  async function buy(agencyId, seats, { sandbox = false } = {}) {
    const id = newId();
    const held = {
      transaction: {
        originalTransactionId: id,
        bundleId: BUNDLE_ID,
        type: 'Auto-Renewable Subscription',
        environment: sandbox ? 'Sandbox' : 'Production',
        inAppOwnershipType: 'PURCHASED',
        appAccountToken: agencyId,
      },
    };
    subscriptions.set(id, held);
    async function charge(productId, from) {
      held.status = 1;
      held.renewal = { originalTransactionId: id, autoRenewStatus: 1, autoRenewProductId: productId };
      Object.assign(held.transaction, {
        transactionId: newId(),
        productId,
        purchaseDate: from,
        expiresDate: monthAfter(from),
      });
      purchase.receipt = await signed(held.transaction);
    }
    const purchase = {
      receipt: '',
      receiptWith: (changes, signer) => signed({ ...held.transaction, ...changes }, signer),
      upgrade: (count) => charge(productOf(count), now().getTime()),
      downgrade: (count) => (held.renewal.autoRenewProductId = productOf(count)),
      renew: () => charge(held.renewal.autoRenewProductId, held.transaction.expiresDate),
      resubscribe(forAgency, count) {
        held.transaction.appAccountToken = forAgency;
        return charge(productOf(count), now().getTime());
      },
      cancel: () => (held.renewal.autoRenewStatus = 0),
      enterGrace: () => (held.status = 4),
      keepRetrying: () => (held.status = 3),
      expire() {
        held.status = 2;
        held.renewal.autoRenewStatus = 0;
      },
      refund() {
        held.status = 5;
        held.transaction.revocationDate = now().getTime();
      },
    };
    await charge(productOf(seats), now().getTime());
    return purchase;
  }

  const env = {
    APP_STORE_BUNDLE_ID: BUNDLE_ID,
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'KEY1',
    APP_STORE_KEY_FILE: join(folder, 'key.p8'),
    APP_STORE_ROOT_FILE: join(folder, 'root.cer'),
    APP_STORE_URL: `${server.url}/Production`,
    APP_STORE_SANDBOX_URL: `${server.url}/Sandbox`,
  };
  await writeFile(env.APP_STORE_KEY_FILE, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  await writeFile(env.APP_STORE_ROOT_FILE, Buffer.from(root.certificate.rawData));
  return Object.assign(server, { env, root, buy });
}
