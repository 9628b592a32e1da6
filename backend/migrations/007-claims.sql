CREATE TABLE claims (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL,
	load_id uuid NOT NULL,
	number integer NOT NULL,
	status text NOT NULL DEFAULT 'draft'
		CHECK (status IN ('draft', 'sent', 'approved', 'disputed', 'partlyPaid', 'paid', 'writtenOff', 'void')),
	cents bigint NOT NULL CHECK (cents >= 0),
	paid_cents bigint NOT NULL DEFAULT 0 CHECK (paid_cents >= 0),
	created_at timestamptz NOT NULL DEFAULT now(),
	sent_at timestamptz,
	-- When the last of it was paid.
	paid_at timestamptz,
	UNIQUE (company_id, number),
	UNIQUE (company_id, id),
	FOREIGN KEY (company_id, load_id) REFERENCES loads (company_id, id)
);
CREATE UNIQUE INDEX ON claims (load_id) WHERE status <> 'void';

-- The ledger. A row of kind 'payment' carries the cents received.
CREATE TABLE claim_entries (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL,
	claim_id uuid NOT NULL,
	kind text NOT NULL,
	cents bigint,
	note text,
	user_id uuid REFERENCES users,
	at timestamptz NOT NULL DEFAULT clock_timestamp(),
	FOREIGN KEY (company_id, claim_id) REFERENCES claims (company_id, id)
);
CREATE INDEX ON claim_entries (claim_id, at);
