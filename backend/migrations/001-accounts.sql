CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE companies (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	name text NOT NULL CHECK (name <> ''),
	-- Set by the operator, to exempt the company from the storage and mail quotas.
	approved boolean NOT NULL DEFAULT false,
	created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE users (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL REFERENCES companies,
	role text NOT NULL CHECK (role IN ('driver', 'dispatcher')),
	name text NOT NULL CHECK (name <> ''),
	email text UNIQUE CHECK (email = lower(email)),
	password_hash text,
	push_token text,
	-- The session on the phone that the token reaches.
	push_session_id uuid,
	reminders_on boolean NOT NULL DEFAULT true,
	tracking text,
	deactivated_at timestamptz,
	created_at timestamptz NOT NULL DEFAULT now(),
	UNIQUE (company_id, id),
	CHECK (deactivated_at IS NOT NULL OR (email IS NOT NULL AND password_hash IS NOT NULL))
);
CREATE INDEX ON users (company_id, name, id);
CREATE INDEX ON users (company_id, name, id) WHERE deactivated_at IS NOT NULL;
CREATE INDEX ON users (company_id, name, id) WHERE role = 'dispatcher';
CREATE INDEX ON users USING gin (name gin_trgm_ops, email gin_trgm_ops);
CREATE INDEX ON users (push_token) WHERE push_token IS NOT NULL;

CREATE TABLE sessions (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL,
	user_id uuid NOT NULL,
	token_hash text NOT NULL UNIQUE,
	expires_at timestamptz NOT NULL,
	FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE invites (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL REFERENCES companies,
	code text NOT NULL UNIQUE CHECK (length(code) = 8),
	role text NOT NULL CHECK (role IN ('driver', 'dispatcher')),
	expires_at timestamptz NOT NULL,
	used_by uuid,
	FOREIGN KEY (company_id, used_by) REFERENCES users (company_id, id)
);
CREATE INDEX ON invites (company_id, expires_at, id);

CREATE TABLE reset_codes (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL,
	user_id uuid NOT NULL,
	code_hash text NOT NULL,
	expires_at timestamptz NOT NULL,
	FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON reset_codes (user_id);

CREATE TABLE api_keys (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL REFERENCES companies,
	name text NOT NULL CHECK (name <> ''),
	token_hash text NOT NULL UNIQUE,
	-- The key's last characters, by which a dispatcher tells it from the others.
	ending text NOT NULL,
	created_at timestamptz NOT NULL DEFAULT now(),
	last_used_at timestamptz
);
CREATE INDEX ON api_keys (company_id, created_at, id);

-- rate-limiter-flexible's counters, in the columns that it expects.
CREATE TABLE allowances (
	key varchar(255) PRIMARY KEY,
	points integer NOT NULL DEFAULT 0,
	expire bigint
);

-- Socket messages too long for NOTIFY pass between processes through this table.
CREATE TABLE socket_io_attachments (
	id bigserial UNIQUE,
	created_at timestamptz DEFAULT now(),
	payload bytea
);
