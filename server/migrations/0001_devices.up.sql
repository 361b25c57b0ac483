CREATE TABLE devices (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    token_hash   bytea NOT NULL UNIQUE,
    last_seen_on date NOT NULL DEFAULT current_date
);

-- Days are UTC: the server sets that time zone on its connections.
CREATE TABLE daily_device_usage (
    day              date NOT NULL,
    device_id        uuid NOT NULL,
    ai_call_count    integer NOT NULL DEFAULT 0,
    sync_group_count integer NOT NULL DEFAULT 0,
    PRIMARY KEY (day, device_id)
);

CREATE TABLE daily_total_usage (
    day           date PRIMARY KEY,
    ai_call_count integer NOT NULL DEFAULT 0
);

-- Counts one AI call per element of device_ids and returns, in the same order, whether it is within
-- both limits. A refused call is not counted. The lock on the total row serialises all replicas.
CREATE FUNCTION reserve_ai_calls(device_ids uuid[], device_limit integer, total_limit integer)
RETURNS SETOF boolean LANGUAGE plpgsql AS $$
DECLARE
    total_count integer;
    caller_id   uuid;
BEGIN
    INSERT INTO daily_total_usage (day) VALUES (current_date) ON CONFLICT DO NOTHING;
    SELECT ai_call_count INTO total_count FROM daily_total_usage WHERE day = current_date FOR UPDATE;

    FOREACH caller_id IN ARRAY device_ids LOOP
        IF total_count >= total_limit THEN
            RETURN NEXT false;
            CONTINUE;
        END IF;

        INSERT INTO daily_device_usage AS usage (day, device_id, ai_call_count)
        VALUES (current_date, caller_id, 1)
        ON CONFLICT (day, device_id) DO UPDATE SET ai_call_count = usage.ai_call_count + 1
        WHERE usage.ai_call_count < device_limit;

        total_count := total_count + FOUND::integer;
        RETURN NEXT FOUND;
    END LOOP;

    UPDATE daily_total_usage SET ai_call_count = total_count WHERE day = current_date;
END
$$;
