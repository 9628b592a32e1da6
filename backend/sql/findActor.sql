-- Every request starts here, so finding a session or a key and noting its use take one round trip.
-- A row is written only now and then, and never waited for.
CREATE OR REPLACE FUNCTION find_actor(wanted_hash text, renewed_until timestamptz) RETURNS json LANGUAGE plpgsql AS $$
DECLARE
	holder record;
BEGIN
	SELECT u.id, u.company_id, u.role, s.id AS session_id, s.expires_at INTO holder
	FROM sessions s JOIN users u ON u.id = s.user_id
	WHERE s.token_hash = wanted_hash AND s.expires_at > now() AND u.deactivated_at IS NULL;
	IF FOUND THEN
		IF holder.expires_at < renewed_until - interval '1 day' THEN
			UPDATE sessions SET expires_at = renewed_until
			WHERE id = (SELECT id FROM sessions WHERE id = holder.session_id FOR UPDATE SKIP LOCKED);
		END IF;
		RETURN json_build_object(
			'id', holder.id, 'companyId', holder.company_id, 'role', holder.role, 'sessionId', holder.session_id
		);
	END IF;

	SELECT id, company_id, last_used_at INTO holder FROM api_keys WHERE token_hash = wanted_hash;
	IF NOT FOUND THEN
		RETURN NULL;
	END IF;
	IF holder.last_used_at IS NULL OR holder.last_used_at < now() - interval '1 hour' THEN
		UPDATE api_keys SET last_used_at = now()
		WHERE id = (SELECT id FROM api_keys WHERE id = holder.id FOR UPDATE SKIP LOCKED);
	END IF;
	RETURN json_build_object('id', holder.id, 'companyId', holder.company_id, 'role', 'key');
END $$;
