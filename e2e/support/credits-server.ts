import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const DATA_DIR = resolve(__dirname, '../../build/e2e-server');
export const COUPON_CREDITS = 5;

/** The real server's development start, on a fresh database that holds some coupons. */
export function creditsServer(port) {
  return {
    command: [
      'rm -rf "$DATA_DIR"',
      'mkdir -p "$DATA_DIR"',
      `npm run -s operator -w server -- coupon --credits ${COUPON_CREDITS} --count 50 > "$DATA_DIR/coupons.txt"`,
      'npm run -s dev -w server',
    ].join(' && '),
    url: `http://127.0.0.1:${port}/health`,
    timeout: 180_000,
    env: {
      DATA_DIR,
      DATABASE_URL: '',
      API_HOST: '127.0.0.1',
      API_PORT: String(port),
      // Every test comes from one address.
      SIGN_UPS_PER_HOUR: '10000',
      TRIES_PER_MINUTE: '10000',
    },
  };
}

export function couponCode(index) {
  return readFileSync(`${DATA_DIR}/coupons.txt`, 'utf8').split('\n')[index];
}
