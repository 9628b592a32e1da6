CREATE TABLE customers (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL REFERENCES companies,
	name text NOT NULL CHECK (name <> ''),
	-- Where claims go. A customer added by an import has none until a dispatcher completes it.
	email text,
	notice_email text,
	policy jsonb,
	notices_on boolean NOT NULL DEFAULT false,
	-- When they were last turned on. Stops that had ended by then get none.
	notices_since timestamptz NOT NULL DEFAULT now(),
	notice_lead_minutes integer NOT NULL DEFAULT 30 CHECK (notice_lead_minutes BETWEEN 0 AND 600),
	claim_window_hours integer CHECK (claim_window_hours > 0),
	UNIQUE (company_id, id),
	CONSTRAINT notices_have_address CHECK (email IS NOT NULL OR NOT notices_on)
);
CREATE INDEX ON customers (company_id, name, id);
CREATE INDEX ON customers (company_id, name, id) WHERE email IS NULL;
