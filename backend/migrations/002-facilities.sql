CREATE TABLE facilities (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL REFERENCES companies,
	name text NOT NULL CHECK (name <> ''),
	address text NOT NULL,
	lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
	lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
	radius_m integer NOT NULL CHECK (radius_m BETWEEN 100 AND 2000),
	time_zone text NOT NULL,
	approximate boolean NOT NULL DEFAULT false,
	-- Each earlier {lat, lon, radiusM, approximate}, oldest first. A fence's version is its index here.
	past_fences jsonb NOT NULL DEFAULT '[]',
	-- The words of the name and address, as typed and as abbreviated.
	search_text text NOT NULL DEFAULT '',
	UNIQUE (company_id, id)
);
CREATE INDEX ON facilities (company_id, name, id);
CREATE INDEX ON facilities (company_id, name, id) WHERE approximate;
CREATE INDEX ON facilities USING gin (search_text gin_trgm_ops);
