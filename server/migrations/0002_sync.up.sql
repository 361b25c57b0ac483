-- A deleted group keeps its row, with only the secret's hash, so that it cannot be created again.
CREATE TABLE sync_groups (
    id            bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    secret_hash   bytea NOT NULL UNIQUE,
    deleted       boolean NOT NULL DEFAULT false,
    last_sequence bigint NOT NULL DEFAULT 0,
    byte_count    bigint NOT NULL DEFAULT 0,
    last_used_on  date DEFAULT current_date
);

-- device_id has no foreign key: a device stays listed after its idle token is purged.
CREATE TABLE sync_group_devices (
    group_id      bigint NOT NULL REFERENCES sync_groups,
    device_id     uuid NOT NULL,
    first_seen_at timestamptz NOT NULL DEFAULT now(),
    last_seen_at  timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (group_id, device_id)
);

CREATE TABLE sync_records (
    group_id   bigint NOT NULL REFERENCES sync_groups,
    sequence   bigint NOT NULL CHECK (sequence > 0),
    updated_at timestamptz NOT NULL,
    id         uuid NOT NULL,
    deleted    boolean NOT NULL,
    collection text NOT NULL,
    ciphertext bytea NOT NULL,
    -- id comes first so that the planner cannot prefer this index, and a sort, for reading a page.
    PRIMARY KEY (id, group_id, collection)
);

-- The predicate is always true. It reserves this index for the queries that repeat it: without
-- statistics, the planner would also use it to find one id, and so scan the collection on every write.
CREATE INDEX sync_records_by_sequence ON sync_records (group_id, collection, sequence) WHERE sequence > 0;

-- Ciphertext does not compress.
ALTER TABLE sync_records ALTER COLUMN ciphertext SET STORAGE EXTERNAL;

-- The functions below make each operation one round trip, which keeps the group's row lock short.
-- internal/storage maps their ES error codes to Go errors.

CREATE FUNCTION lock_sync_group(group_secret_hash bytea) RETURNS sync_groups LANGUAGE plpgsql AS $$
DECLARE
    sync_group sync_groups;
BEGIN
    SELECT * INTO sync_group FROM sync_groups WHERE secret_hash = group_secret_hash FOR UPDATE;
    IF NOT FOUND THEN
        RAISE 'sync group not found' USING ERRCODE = 'ES404';
    ELSIF sync_group.deleted THEN
        RAISE 'sync group deleted' USING ERRCODE = 'ES410';
    END IF;
    RETURN sync_group;
END
$$;

-- Records that caller_id accessed the group, and returns the group's id.
CREATE FUNCTION touch_sync_group(group_secret_hash bytea, caller_id uuid) RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE
    sync_group sync_groups := lock_sync_group(group_secret_hash);
BEGIN
    UPDATE sync_groups SET last_used_on = current_date WHERE id = sync_group.id AND last_used_on < current_date;
    INSERT INTO sync_group_devices (group_id, device_id) VALUES (sync_group.id, caller_id)
    ON CONFLICT (group_id, device_id) DO UPDATE SET last_seen_at = now();
    RETURN sync_group.id;
END
$$;

CREATE FUNCTION create_sync_group(group_secret_hash bytea, caller_id uuid, daily_limit integer)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO sync_groups (secret_hash) VALUES (group_secret_hash) ON CONFLICT DO NOTHING;
    IF FOUND THEN
        INSERT INTO daily_device_usage AS usage (day, device_id, sync_group_count)
        VALUES (current_date, caller_id, 1)
        ON CONFLICT (day, device_id) DO UPDATE SET sync_group_count = usage.sync_group_count + 1
        WHERE usage.sync_group_count < daily_limit;
        IF NOT FOUND THEN
            RAISE 'daily limit of sync groups reached' USING ERRCODE = 'ES429';
        END IF;
    END IF;
    PERFORM touch_sync_group(group_secret_hash, caller_id);
END
$$;

-- The sequence is assigned under the group's row lock, which is held until commit. Writes therefore
-- become visible in sequence order, and a paging reader cannot skip one.
CREATE FUNCTION put_sync_record(
    group_secret_hash bytea,
    record_collection text,
    record_id         uuid,
    new_updated_at    timestamptz,
    new_deleted       boolean,
    new_ciphertext    bytea,
    max_group_bytes   bigint
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    sync_group  sync_groups := lock_sync_group(group_secret_hash);
    existing    record;
    added_bytes bigint;
BEGIN
    SELECT updated_at, deleted, octet_length(ciphertext) AS byte_count INTO existing FROM sync_records
    WHERE group_id = sync_group.id AND collection = record_collection AND id = record_id;

    IF FOUND AND (existing.deleted OR (NOT new_deleted AND new_updated_at <= existing.updated_at)) THEN
        RETURN;
    END IF;

    added_bytes := octet_length(new_ciphertext) - coalesce(existing.byte_count, 0);
    IF NOT new_deleted AND added_bytes > 0 AND sync_group.byte_count + added_bytes > max_group_bytes THEN
        RAISE 'sync group full' USING ERRCODE = 'ES409';
    END IF;

    UPDATE sync_groups
    SET last_sequence = last_sequence + 1, byte_count = byte_count + added_bytes, last_used_on = current_date
    WHERE id = sync_group.id;

    INSERT INTO sync_records (group_id, collection, id, sequence, updated_at, deleted, ciphertext)
    VALUES (sync_group.id, record_collection, record_id, sync_group.last_sequence + 1,
            new_updated_at, new_deleted, new_ciphertext)
    ON CONFLICT (id, group_id, collection) DO UPDATE
    SET sequence = excluded.sequence, updated_at = excluded.updated_at,
        deleted = excluded.deleted, ciphertext = excluded.ciphertext;
END
$$;

-- The UPDATE waits for a write in progress, so the DELETE that follows sees that write's record.
CREATE FUNCTION delete_sync_group(group_secret_hash bytea) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    deleted_group_id bigint;
BEGIN
    UPDATE sync_groups SET deleted = true, last_sequence = 0, byte_count = 0, last_used_on = NULL
    WHERE secret_hash = group_secret_hash RETURNING id INTO deleted_group_id;

    DELETE FROM sync_records WHERE group_id = deleted_group_id AND sequence > 0;
    DELETE FROM sync_group_devices WHERE group_id = deleted_group_id;
END
$$;
