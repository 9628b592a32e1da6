CREATE TABLE documents (
	id uuid PRIMARY KEY,
	company_id uuid NOT NULL,
	load_id uuid NOT NULL,
	stop_id uuid NOT NULL,
	type text NOT NULL CHECK (type IN ('BOL', 'POD')),
	storage_key text NOT NULL,
	-- What the photo and its thumbnail take up on disk.
	bytes integer NOT NULL CHECK (bytes > 0),
	taken_at timestamptz NOT NULL,
	uploaded_at timestamptz NOT NULL DEFAULT now(),
	withdrawn_at timestamptz,
	FOREIGN KEY (company_id, load_id) REFERENCES loads (company_id, id),
	FOREIGN KEY (load_id, stop_id) REFERENCES stops (load_id, id)
);
CREATE INDEX ON documents (load_id);

-- A running total, so that checking a company's allowance costs the same after years of photos.
CREATE TABLE photo_usage (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL UNIQUE REFERENCES companies,
	bytes bigint NOT NULL
);

CREATE FUNCTION count_photo_usage() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO photo_usage (company_id, bytes)
	VALUES (NEW.company_id, CASE TG_OP WHEN 'INSERT' THEN NEW.bytes ELSE -NEW.bytes END)
	ON CONFLICT (company_id) DO UPDATE SET bytes = photo_usage.bytes + excluded.bytes;
	RETURN NULL;
END $$;

CREATE TRIGGER count_added AFTER INSERT ON documents FOR EACH ROW EXECUTE FUNCTION count_photo_usage();

CREATE TRIGGER count_withdrawn AFTER UPDATE ON documents FOR EACH ROW
WHEN (OLD.withdrawn_at IS NULL AND NEW.withdrawn_at IS NOT NULL) EXECUTE FUNCTION count_photo_usage();
