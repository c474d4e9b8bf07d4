-- Up Migration

CREATE DOMAIN entitlement_name AS text CHECK (VALUE IN ('mapContact', 'noAds', 'cityAlerts'));

-- One row for each store subscription, holding the newest state that the store reported.
CREATE TABLE purchases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  -- The App Store's originalTransactionId or Google Play's purchase token.
  store_id text NOT NULL,
  -- NULL while the store has reported the purchase and no user has claimed it.
  user_id uuid REFERENCES users,
  product_id text,
  entitlement entitlement_name,
  -- NULL while the first payment is pending.
  expires_at timestamptz,
  grace_expires_at timestamptz,
  is_revoked boolean NOT NULL DEFAULT false,
  -- A later Google Play purchase named this one as its linkedPurchaseToken.
  is_replaced boolean NOT NULL DEFAULT false,
  -- These two order the store's reports, which can repeat and arrive out of order.
  purchased_at timestamptz NOT NULL DEFAULT '-infinity',
  reported_at timestamptz NOT NULL DEFAULT '-infinity',
  -- Deadline for the Google Play sweep. NULL when nothing is due.
  recheck_at timestamptz,
  UNIQUE (platform, store_id)
);

CREATE INDEX ON purchases (user_id, entitlement);
CREATE INDEX ON purchases (recheck_at) WHERE recheck_at IS NOT NULL;

-- Written only by operators.
CREATE TABLE entitlement_grants (
  user_id uuid NOT NULL REFERENCES users,
  entitlement entitlement_name NOT NULL,
  expires_at timestamptz NOT NULL CHECK (isfinite(expires_at)),
  PRIMARY KEY (user_id, entitlement)
);

-- A user has an entitlement while one of these rows has not expired.
CREATE VIEW entitlement_periods AS
SELECT user_id, entitlement, greatest(expires_at, grace_expires_at) AS expires_at, platform AS source
FROM purchases
WHERE expires_at IS NOT NULL AND NOT is_revoked AND NOT is_replaced
UNION ALL
SELECT user_id, entitlement, expires_at, 'operator' FROM entitlement_grants;
