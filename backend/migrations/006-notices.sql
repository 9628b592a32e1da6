CREATE TABLE notices (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL,
	load_id uuid NOT NULL,
	stop_id uuid NOT NULL,
	kind text NOT NULL CHECK (kind IN ('warning', 'started', 'departed', 'call')),
	status text NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
	-- The load's customer when the mail was queued. NULL for a call.
	customer_id uuid,
	-- The addresses of a mail, or who took a call.
	recipient text NOT NULL,
	-- The load's contact, once the SMTP server has accepted their copy.
	copied_to text,
	-- What was said on a call, or why a mail failed.
	note text,
	created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
	sent_at timestamptz CHECK ((sent_at IS NOT NULL) = (status = 'sent')),
	FOREIGN KEY (company_id, load_id) REFERENCES loads (company_id, id),
	FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id),
	FOREIGN KEY (load_id, stop_id) REFERENCES stops (load_id, id)
);
CREATE INDEX ON notices (load_id);
CREATE INDEX ON notices (company_id, created_at) WHERE status = 'failed';
CREATE UNIQUE INDEX ON notices (stop_id, kind, customer_id) WHERE kind <> 'call';

-- What the dispatchers have been mailed about, so that each reminder goes once.
CREATE TABLE office_reminders (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL REFERENCES companies,
	stop_id uuid NOT NULL REFERENCES stops,
	kind text NOT NULL CHECK (kind IN ('untold', 'claimDeadline')),
	UNIQUE (stop_id, kind)
);
