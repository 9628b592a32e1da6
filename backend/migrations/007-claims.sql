ALTER TABLE companies ADD address text, ADD phone text, ADD mc_number text, ADD pay_to text;

CREATE TABLE claims (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL,
	load_id uuid NOT NULL,
	number integer NOT NULL,
	status text NOT NULL DEFAULT 'draft'
		CHECK (status IN ('draft', 'sent', 'approved', 'disputed', 'partlyPaid', 'paid', 'writtenOff', 'void')),
	-- Rises with each change, so that a dispatcher who acts on an older one is told.
	revision integer NOT NULL DEFAULT 1,
	-- These four follow the load for as long as the claim is a draft.
	cents bigint NOT NULL CHECK (cents >= 0),
	customer_id uuid,
	customer_reference text,
	search_text text NOT NULL DEFAULT '',
	paid_cents bigint NOT NULL DEFAULT 0 CHECK (paid_cents BETWEEN 0 AND cents),
	corrections jsonb NOT NULL DEFAULT '[]',
	-- The number of the voided claim that the broker already has for this load.
	replaces integer,
	-- The load, carrier and customer as they were sent, and the PDF's key in the photo store.
	frozen json,
	packet_key text CHECK ((packet_key IS NULL) = (frozen IS NULL)),
	packet_bytes integer,
	mail_failed boolean NOT NULL DEFAULT false,
	created_at timestamptz NOT NULL DEFAULT now(),
	sent_at timestamptz,
	-- When the last of it was paid.
	paid_at timestamptz,
	UNIQUE (company_id, number),
	UNIQUE (company_id, id),
	FOREIGN KEY (company_id, load_id) REFERENCES loads (company_id, id),
	FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id)
);
CREATE UNIQUE INDEX ON claims (load_id) WHERE status <> 'void';
CREATE INDEX ON claims (load_id) WHERE status = 'void';
CREATE INDEX ON claims (company_id, status, number, id);
CREATE INDEX ON claims (customer_id, number, id);
CREATE INDEX ON claims (company_id, sent_at, id) WHERE status IN ('sent', 'approved', 'disputed', 'partlyPaid');
CREATE INDEX ON claims (company_id) WHERE mail_failed;
CREATE INDEX ON claims USING gin (search_text gin_trgm_ops);

-- The ledger. A row of kind 'payment' carries the cents received, negative where it undoes another.
CREATE TABLE claim_entries (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL,
	claim_id uuid NOT NULL,
	kind text NOT NULL,
	cents bigint,
	note text,
	recipient text,
	-- The load's contact, once the SMTP server has accepted their copy.
	copied_to text,
	mail_status text CHECK (mail_status IN ('queued', 'sent', 'failed')),
	user_id uuid REFERENCES users,
	-- When it happened. A payment can be entered days after it came.
	at timestamptz NOT NULL DEFAULT clock_timestamp(),
	entered_at timestamptz NOT NULL DEFAULT clock_timestamp(),
	FOREIGN KEY (company_id, claim_id) REFERENCES claims (company_id, id)
);
CREATE INDEX ON claim_entries (claim_id, entered_at);
CREATE INDEX ON claim_entries (company_id, at) INCLUDE (cents) WHERE kind = 'payment';

-- Kept on the load, so that finding what is ready to claim never reads the years of loads that were claimed.
ALTER TABLE loads
	ADD unsent_claim_cents bigint,
	ADD unclaimed_cents bigint GENERATED ALWAYS AS (
		CASE WHEN status IN ('completed', 'cancelled') THEN coalesce(unsent_claim_cents, detention_cents_total) ELSE 0 END
	) STORED,
	ADD paperwork_asked_at timestamptz;
CREATE INDEX ON loads (company_id, closed_at, id) WHERE unclaimed_cents > 0;
CREATE INDEX ON loads (driver_id, paperwork_asked_at) WHERE paperwork_asked_at IS NOT NULL;

CREATE FUNCTION note_unsent_claim() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE loads SET unsent_claim_cents = (
		SELECT CASE status WHEN 'draft' THEN cents ELSE 0 END FROM claims WHERE load_id = NEW.load_id AND status <> 'void'
	) WHERE id = NEW.load_id;
	RETURN NULL;
END $$;

CREATE TRIGGER note_unsent_claim AFTER INSERT OR UPDATE OF status, cents ON claims
FOR EACH ROW EXECUTE FUNCTION note_unsent_claim();
