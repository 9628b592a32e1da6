-- Reads in a statement of its own after the lock, so it sees what the last holder of the lock wrote.
CREATE OR REPLACE FUNCTION locked_load_json(wanted loads) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
	locked loads;
BEGIN
	SELECT * INTO locked FROM loads WHERE id = wanted.id FOR NO KEY UPDATE;
	RETURN (SELECT load_detail_json(locked));
END $$;

-- Stores what rules/stopOrder.js decided in one round trip, and answers with the load.
CREATE OR REPLACE FUNCTION record_event(event jsonb, stop jsonb, load jsonb) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
	saved loads;
BEGIN
	UPDATE loads SET
		status = load ->> 'status',
		completed_at = (load ->> 'completedAt')::timestamptz,
		delivered_at = coalesce(delivered_at, now()),
		detention_minutes_total = (load -> 'detentionMinutesTotal')::bigint,
		detention_cents_total = (load -> 'detentionCentsTotal')::bigint
	WHERE id = (stop ->> 'loadId')::uuid RETURNING * INTO saved;

	UPDATE stops SET
		arrived_at = (stop ->> 'arrivedAt')::timestamptz,
		checked_in_at = (stop ->> 'checkedInAt')::timestamptz,
		at_door_at = (stop ->> 'atDoorAt')::timestamptz,
		departed_at = (stop ->> 'departedAt')::timestamptz,
		off_site_at = (stop ->> 'offSiteAt')::timestamptz,
		arrival_source = stop ->> 'arrivalSource',
		departure_source = stop ->> 'departureSource',
		arrival_estimated = (stop -> 'arrivalEstimated')::boolean,
		departure_estimated = (stop -> 'departureEstimated')::boolean,
		facility_then = stop -> 'facility',
		detention_minutes = (stop -> 'detentionMinutes')::bigint,
		detention_cents = (stop -> 'detentionCents')::bigint
	WHERE id = (stop ->> 'id')::uuid;

	INSERT INTO stop_events (
		company_id, load_id, id, stop_id, kind, at, source, estimated, distance_m, accuracy_m, mocked, fence, clock_skew_ms
	)
	SELECT saved.company_id, saved.id, e.* FROM jsonb_to_record(event) AS e (
		id uuid, "stopId" uuid, kind text, at timestamptz, source text, estimated boolean,
		"distanceM" numeric, "accuracyM" numeric, mocked boolean, fence json, "clockSkewMs" bigint
	);

	RETURN (SELECT load_detail_json(saved));
END $$;

CREATE OR REPLACE FUNCTION load_of_stop(stop_id uuid) RETURNS uuid LANGUAGE plpgsql STABLE AS $$
BEGIN
	RETURN (SELECT load_id FROM stops WHERE id = stop_id);
END $$;
