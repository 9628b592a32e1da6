-- The board reads only what is open or unfinished, however much history lies behind it.
CREATE INDEX ON stops (company_id, load_id) WHERE arrived_at IS NOT NULL AND departed_at IS NULL;
