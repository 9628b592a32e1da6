-- The storage quota of unapproved companies. Triggers enforce it, so no service can bypass it.

-- One row, overwritten from the settings at each start. NULL is unlimited.
CREATE TABLE storage_quota (company_bytes bigint, shared_bytes bigint);
INSERT INTO storage_quota DEFAULT VALUES;

-- A sharded counter: a company's usage is the sum of its rows, so concurrent writers never wait for a lock.
CREATE TABLE storage_usage (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL REFERENCES companies,
	bytes bigint NOT NULL
);
CREATE INDEX ON storage_usage (company_id);

CREATE FUNCTION add_storage_usage(owner_id uuid, added_bytes bigint) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
	IF (SELECT approved FROM companies WHERE id = owner_id) THEN
		RETURN;
	END IF;

	UPDATE storage_usage SET bytes = bytes + added_bytes
	WHERE id = (SELECT id FROM storage_usage WHERE company_id = owner_id LIMIT 1 FOR UPDATE SKIP LOCKED);
	IF NOT FOUND THEN
		INSERT INTO storage_usage (company_id, bytes) VALUES (owner_id, added_bytes);
	END IF;

	IF added_bytes > 0 AND (
		SELECT sum(bytes) FILTER (WHERE company_id = owner_id) > (SELECT company_bytes FROM storage_quota)
			OR sum(bytes) > (SELECT shared_bytes FROM storage_quota)
		FROM storage_usage JOIN companies ON companies.id = company_id WHERE NOT approved
	) THEN
		RAISE EXCEPTION 'Adding % bytes for company % exceeds the storage quota', added_bytes, owner_id
		USING ERRCODE = 'QUOTA';
	END IF;
END $$;

-- A row counts twice its size, for its indexes, plus the bytes in the trigger's argument.
CREATE FUNCTION count_row_storage() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM add_storage_usage(company_id, sum(2 * pg_column_size(new_rows) + TG_ARGV[0]::integer))
	FROM new_rows GROUP BY company_id;
	RETURN NULL;
END $$;

DO $$
DECLARE
	table_name text;
	overhead_bytes integer;
BEGIN
	-- A user's overhead covers their sessions, and a stop's its events and notices, so those are never refused.
	FOR table_name, overhead_bytes IN VALUES
		('users', 32768), ('stops', 4096), ('loads', 1024), ('facilities', 1024), ('customers', 1024),
		('documents', 1024), ('claims', 1024), ('claim_entries', 1024), ('invites', 1024), ('api_keys', 1024),
		('import_choices', 1024)
	LOOP
		EXECUTE format(
			'CREATE TRIGGER count_inserted AFTER INSERT ON %I REFERENCING NEW TABLE AS new_rows
			EXECUTE FUNCTION count_row_storage(%s)', table_name, overhead_bytes
		);
	END LOOP;
END $$;

-- An edit appends to past_fences.
CREATE TRIGGER count_updated AFTER UPDATE ON facilities REFERENCING NEW TABLE AS new_rows
EXECUTE FUNCTION count_row_storage(0);

CREATE TRIGGER count_call AFTER INSERT ON notices REFERENCING NEW TABLE AS new_rows
FOR EACH ROW WHEN (NEW.kind = 'call') EXECUTE FUNCTION count_row_storage(1024);

CREATE FUNCTION count_photo_storage() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM add_storage_usage(NEW.company_id, CASE TG_OP WHEN 'INSERT' THEN NEW.bytes ELSE -NEW.bytes END);
	RETURN NULL;
END $$;

CREATE TRIGGER count_uploaded AFTER INSERT ON documents FOR EACH ROW EXECUTE FUNCTION count_photo_storage();

CREATE TRIGGER count_withdrawn AFTER UPDATE ON documents FOR EACH ROW
WHEN (OLD.withdrawn_at IS NULL AND NEW.withdrawn_at IS NOT NULL) EXECUTE FUNCTION count_photo_storage();

CREATE FUNCTION count_packet_storage() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM add_storage_usage(NEW.company_id, NEW.packet_bytes + pg_column_size(NEW.frozen));
	RETURN NULL;
END $$;

CREATE TRIGGER count_packet AFTER UPDATE OF packet_bytes ON claims FOR EACH ROW
WHEN (OLD.packet_bytes IS NULL AND NEW.packet_bytes IS NOT NULL) EXECUTE FUNCTION count_packet_storage();
