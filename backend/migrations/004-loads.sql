CREATE TABLE loads (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL REFERENCES companies,
	reference text NOT NULL CHECK (length(reference) BETWEEN 1 AND 40),
	driver_id uuid NOT NULL,
	-- Who entered the load, unless another system did. Replies to notices go to them.
	dispatcher_id uuid,
	customer_id uuid,
	customer_reference text,
	contact_name text,
	contact_email text,
	policy jsonb NOT NULL CHECK (
		policy ?& ARRAY['freeMinutes', 'ratePerHourCents', 'incrementMinutes', 'startBasis']
		AND (policy ->> 'freeMinutes')::integer BETWEEN 0 AND 600
		AND (policy ->> 'ratePerHourCents')::integer >= 0
		AND policy ->> 'incrementMinutes' IN ('1', '15', '30', '60')
		AND policy ->> 'startBasis' IN ('arrival', 'appointmentOrArrival', 'checkIn')
	),
	status text NOT NULL DEFAULT 'assigned' CHECK (status IN ('assigned', 'active', 'completed', 'cancelled')),
	-- Rises with each change that the driver is told of.
	revision integer NOT NULL DEFAULT 1,
	created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
	updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
	-- The transaction that last changed the load. Unlike a time, it shows whether a reader has seen the change.
	changed_in bigint NOT NULL DEFAULT pg_current_xact_id()::text::bigint,
	-- When the driver's phone fetched this revision.
	delivered_at timestamptz,
	completed_at timestamptz CHECK ((completed_at IS NOT NULL) = (status = 'completed')),
	cancelled_at timestamptz CHECK ((cancelled_at IS NOT NULL) = (status = 'cancelled')),
	closed_at timestamptz GENERATED ALWAYS AS (coalesce(cancelled_at, completed_at)) STORED,
	detention_minutes_total bigint NOT NULL DEFAULT 0 CHECK (detention_minutes_total >= 0),
	detention_cents_total bigint NOT NULL DEFAULT 0 CHECK (detention_cents_total >= 0),
	UNIQUE (company_id, id),
	FOREIGN KEY (company_id, driver_id) REFERENCES users (company_id, id),
	FOREIGN KEY (company_id, dispatcher_id) REFERENCES users (company_id, id),
	FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id)
);
CREATE INDEX ON loads (company_id, created_at, id);
CREATE INDEX ON loads (company_id, status, created_at, id);
CREATE INDEX ON loads (driver_id, created_at, id);
CREATE INDEX ON loads (driver_id, closed_at, id);
CREATE INDEX ON loads (customer_id, created_at, id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON loads (company_id, changed_in, id);
CREATE INDEX ON loads USING gin (reference gin_trgm_ops, customer_reference gin_trgm_ops)
	WITH (gin_pending_list_limit = 256);

CREATE TABLE stops (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL,
	load_id uuid NOT NULL,
	seq integer NOT NULL CHECK (seq >= 1),
	type text NOT NULL CHECK (type IN ('pickup', 'delivery')),
	facility_id uuid NOT NULL,
	appointment_at timestamptz,
	appointment_end_at timestamptz,
	arrived_at timestamptz,
	checked_in_at timestamptz,
	at_door_at timestamptz,
	departed_at timestamptz,
	status text GENERATED ALWAYS AS (
		CASE
			WHEN departed_at IS NOT NULL THEN 'departed'
			WHEN at_door_at IS NOT NULL THEN 'atDoor'
			WHEN checked_in_at IS NOT NULL THEN 'checkedIn'
			WHEN arrived_at IS NOT NULL THEN 'arrived'
			ELSE 'pending'
		END
	) STORED,
	arrival_source text CHECK (arrival_source IN ('gps', 'manual')),
	departure_source text CHECK (departure_source IN ('gps', 'manual')),
	arrival_estimated boolean NOT NULL DEFAULT false,
	departure_estimated boolean NOT NULL DEFAULT false,
	off_site_at timestamptz,
	-- The facility as it was at the arrival, so that editing it changes no record.
	facility_then json,
	detention_minutes bigint NOT NULL DEFAULT 0 CHECK (detention_minutes >= 0),
	detention_cents bigint NOT NULL DEFAULT 0 CHECK (detention_cents >= 0),
	UNIQUE (load_id, seq) DEFERRABLE INITIALLY DEFERRED,
	UNIQUE (load_id, id),
	FOREIGN KEY (company_id, load_id) REFERENCES loads (company_id, id),
	FOREIGN KEY (company_id, facility_id) REFERENCES facilities (company_id, id),
	CONSTRAINT window_in_order CHECK (appointment_end_at IS NULL OR (appointment_end_at >= appointment_at) IS TRUE),
	CONSTRAINT arrival_whole CHECK (num_nulls(arrived_at, arrival_source, facility_then) IN (0, 3)),
	CONSTRAINT departure_whole CHECK (num_nulls(departed_at, departure_source) IN (0, 2)),
	CONSTRAINT steps_in_order CHECK (
		(checked_in_at IS NULL OR (checked_in_at >= arrived_at) IS TRUE)
		AND (at_door_at IS NULL OR (at_door_at >= checked_in_at) IS TRUE)
		AND (departed_at IS NULL OR (departed_at >= coalesce(at_door_at, checked_in_at, arrived_at)) IS TRUE)
	)
);
CREATE INDEX ON stops (facility_id, departed_at);
CREATE INDEX ON stops (company_id, arrived_at) WHERE arrived_at IS NOT NULL;

CREATE TABLE stop_events (
	id uuid NOT NULL,
	company_id uuid NOT NULL,
	load_id uuid NOT NULL,
	stop_id uuid NOT NULL,
	kind text NOT NULL CHECK (kind IN ('arrive', 'checkIn', 'atDoor', 'depart', 'waitOffSite', 'backOnSite')),
	at timestamptz NOT NULL,
	source text NOT NULL CHECK (source IN ('gps', 'manual')),
	estimated boolean NOT NULL DEFAULT false,
	distance_m integer CHECK (distance_m >= 0),
	accuracy_m integer CHECK (accuracy_m >= 0),
	mocked boolean NOT NULL DEFAULT false,
	fence json,
	-- How far ahead of the server's clock the phone's was when it sent the event.
	clock_skew_ms bigint,
	received_at timestamptz NOT NULL DEFAULT clock_timestamp(),
	PRIMARY KEY (load_id, id),
	FOREIGN KEY (load_id, stop_id) REFERENCES stops (load_id, id)
);
CREATE UNIQUE INDEX ON stop_events (stop_id, kind) WHERE kind IN ('arrive', 'checkIn', 'atDoor', 'depart');

CREATE FUNCTION refuse_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'A record in % is never rewritten', TG_TABLE_NAME;
END $$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON stop_events EXECUTE FUNCTION refuse_rewrite();

CREATE TRIGGER times_stay BEFORE UPDATE ON stops FOR EACH ROW WHEN (
	(NEW.arrived_at, NEW.checked_in_at, NEW.at_door_at, NEW.departed_at) IS DISTINCT FROM (
		coalesce(OLD.arrived_at, NEW.arrived_at),
		coalesce(OLD.checked_in_at, NEW.checked_in_at),
		coalesce(OLD.at_door_at, NEW.at_door_at),
		coalesce(OLD.departed_at, NEW.departed_at)
	)
) EXECUTE FUNCTION refuse_rewrite();

CREATE FUNCTION stamp_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	NEW.updated_at = clock_timestamp();
	NEW.changed_in = pg_current_xact_id()::text::bigint;
	RETURN NEW;
END $$;

CREATE TRIGGER stamp_update BEFORE UPDATE ON loads FOR EACH ROW EXECUTE FUNCTION stamp_update();
