CREATE INDEX ON claims (company_id, sent_at) WHERE sent_at IS NOT NULL;
