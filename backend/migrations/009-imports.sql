-- What a dispatcher has settled for later imports: the columns of a set of headings, or a doubtful match.
CREATE TABLE import_choices (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	company_id uuid NOT NULL REFERENCES companies,
	key text NOT NULL,
	value jsonb NOT NULL,
	UNIQUE (company_id, key)
);

-- Imports match references without case or leading zeros. A plain equality would use the far slower trigram index.
CREATE INDEX ON loads (ltrim(lower(reference), '0'), company_id);
