CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text UNIQUE CHECK (phone ~ '^1[3-9][0-9]{9}$'),
  password_hash text,
  roles text[] NOT NULL CHECK (roles <@ ARRAY['customer', 'merchant']),
  created_at timestamptz(3) NOT NULL,
  -- A deleted account keeps an anonymous row, which its orders and reviews still reference.
  deleted_at timestamptz(3),
  CHECK ((deleted_at IS NULL) = (phone IS NOT NULL AND password_hash IS NOT NULL))
);

CREATE TABLE administrators (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users,
  administrator_id uuid REFERENCES administrators,
  refresh_token_hash text UNIQUE,
  expires_at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(user_id, administrator_id) = 1)
);
CREATE INDEX ON sessions (user_id);

-- A session holds several access tokens, so a refresh never invalidates a request in flight.
CREATE TABLE access_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON access_tokens (session_id);

CREATE TABLE sms_codes (
  phone text NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('register', 'reset')),
  -- Null until the first code has been sent, and again once the code is used.
  code_hash text,
  attempt_count integer NOT NULL DEFAULT 0,
  resend_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (phone, purpose)
);

-- The columns and their order are those that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
