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
