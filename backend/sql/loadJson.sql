-- The one definition of a load's JSON. It returns one row; SETOF lets PostgreSQL inline it into its callers.
CREATE OR REPLACE FUNCTION build_load_json(l loads) RETURNS SETOF text LANGUAGE sql STABLE AS $$
	SELECT row_to_json(shape)::text FROM (SELECT
		l.id, l.company_id AS "companyId", l.reference, l.status, l.revision, l.policy,
		l.driver_id AS "driverId",
		(SELECT row_to_json(driver) FROM (SELECT id, name, tracking FROM users WHERE id = l.driver_id) driver) AS driver,
		l.customer_id AS "customerId",
		(SELECT row_to_json(customer) FROM (SELECT
			id, name, notices_on AS "noticesOn", notice_lead_minutes AS "noticeLeadMinutes",
			claim_window_hours AS "claimWindowHours", iso(notices_since) AS "noticesSince"
		FROM customers WHERE id = l.customer_id) customer) AS customer,
		l.customer_reference AS "customerReference", l.contact_name AS "contactName", l.contact_email AS "contactEmail",
		iso(l.created_at) AS "createdAt", iso(l.updated_at) AS "updatedAt", iso(l.delivered_at) AS "deliveredAt",
		iso(l.completed_at) AS "completedAt", iso(l.cancelled_at) AS "cancelledAt",
		l.detention_minutes_total AS "detentionMinutesTotal", l.detention_cents_total AS "detentionCentsTotal",
		ARRAY(SELECT row_to_json(stop) FROM (SELECT
			s.id, s.load_id AS "loadId", s.seq, s.type, s.status, s.facility_id AS "facilityId",
			iso(s.appointment_at) AS "appointmentAt", iso(s.appointment_end_at) AS "appointmentEndAt",
			iso(s.arrived_at) AS "arrivedAt", iso(s.checked_in_at) AS "checkedInAt",
			iso(s.at_door_at) AS "atDoorAt", iso(s.departed_at) AS "departedAt", iso(s.off_site_at) AS "offSiteAt",
			s.arrival_source AS "arrivalSource", s.departure_source AS "departureSource",
			s.arrival_estimated AS "arrivalEstimated", s.departure_estimated AS "departureEstimated",
			s.detention_minutes AS "detentionMinutes", s.detention_cents AS "detentionCents",
			coalesce(s.facility_then, (SELECT row_to_json(facility) FROM (SELECT
				id, company_id AS "companyId", name, address, lat, lon, radius_m AS "radiusM",
				time_zone AS "timeZone", approximate, jsonb_array_length(past_fences) AS "fenceVersion"
			FROM facilities WHERE id = s.facility_id) facility)) AS facility
		FROM stops s WHERE s.load_id = l.id ORDER BY s.seq) stop) AS stops
	) shape
$$;

-- One statement serialises a whole page, and PL/pgSQL caches its plan per connection.
CREATE OR REPLACE FUNCTION build_load_page_json(page loads[]) RETURNS TABLE (load_id uuid, load_json text)
LANGUAGE plpgsql STABLE AS $$
BEGIN
	RETURN QUERY SELECT l.id, (SELECT * FROM build_load_json(l)) FROM unnest(page) l;
END $$;

-- The same load with its record: events, documents, notices and claim.
CREATE OR REPLACE FUNCTION load_detail_json(l loads) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
	-- The two objects are joined as text, which spares parsing either.
	RETURN (SELECT left(summary, -1) || ',' || substr(row_to_json(shape)::text, 2) FROM build_load_json(l) summary, (SELECT
		ARRAY(SELECT row_to_json(event) FROM (SELECT
			id, stop_id AS "stopId", kind, iso(e.at) AS at, source, estimated,
			distance_m AS "distanceM", accuracy_m AS "accuracyM", mocked, fence,
			clock_skew_ms AS "clockSkewMs", iso(received_at) AS "receivedAt"
		FROM stop_events e WHERE load_id = l.id ORDER BY e.received_at) event) AS events,
		ARRAY(SELECT row_to_json(document) FROM (SELECT
			id, load_id AS "loadId", stop_id AS "stopId", type, storage_key AS "storageKey",
			iso(taken_at) AS "takenAt", iso(uploaded_at) AS "uploadedAt", 'done' AS "uploadState"
		FROM documents WHERE load_id = l.id AND withdrawn_at IS NULL ORDER BY taken_at, uploaded_at) document) AS documents,
		ARRAY(SELECT row_to_json(notice) FROM (SELECT
			id, stop_id AS "stopId", customer_id AS "customerId", kind, status, recipient, note, iso(sent_at) AS "sentAt"
		FROM notices WHERE load_id = l.id ORDER BY coalesce(sent_at, created_at)) notice) AS notices,
		(SELECT row_to_json(claim) FROM (
			SELECT id, number, status FROM claims WHERE load_id = l.id AND status <> 'void'
		) claim) AS claim,
		iso(l.paperwork_asked_at) AS "paperworkAskedAt"
	) shape);
END $$;
