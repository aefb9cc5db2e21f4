-- Authorizes and stores the ping uploads of many phones in one statement.
-- Returns a row for each upload that it accepts.
-- Each LIMIT 1 keeps a lookup on its index. As a plain join, it would read the whole table.
WITH upload AS MATERIALIZED (
    SELECT input.*, driver.*
    FROM json_to_recordset(CAST(:uploads AS json)) AS input (
        upload_index integer,
        session_id uuid,
        assignment_id uuid,
        location_issue text,
        is_authorized boolean,
        is_late boolean,
        pings json
    ),
    LATERAL (
        SELECT
            users.id AS user_id,
            users.removed_at IS NULL AS is_member,
            assignments.state,
            assignments.ended_at,
            assignments.end_reason
        FROM auth_sessions
        JOIN users ON users.id = auth_sessions.user_id
        JOIN assignments ON assignments.driver_id = users.id
        WHERE auth_sessions.id = input.session_id
            AND assignments.id = input.assignment_id
            AND (input.is_authorized OR (
                auth_sessions.revoked_at IS NULL
                AND auth_sessions.last_used_at >= :earliest_session_use
                AND users.removed_at IS NULL
                AND users.deletion_requested_at IS NULL
            ))
        LIMIT 1
    ) AS driver
),

inserted_ping AS (
    INSERT INTO pings (assignment_id, recorded_at, lat, lng, accuracy_m, mocked)
    SELECT upload.assignment_id, "recordedAt", lat, lng, "accuracyM", mocked
    FROM upload, json_to_recordset(upload.pings) AS ping (
        "recordedAt" timestamptz, lat float8, lng float8, "accuracyM" float8, mocked boolean
    ),
    LATERAL (
        SELECT FROM shifts
        WHERE shifts.assignment_id = upload.assignment_id
            AND "recordedAt" BETWEEN shifts.started_at
                AND coalesce(shifts.ended_at, shifts.started_at + :shift_timeout)
        LIMIT 1
    ) AS covering_shift
    -- Every process locks rows in the same order, which rules out a deadlock between them.
    ORDER BY 1, 2
    ON CONFLICT DO NOTHING
    RETURNING assignment_id, recorded_at, lat, lng
),

latest_ping AS (
    SELECT DISTINCT ON (assignment_id) *
    FROM inserted_ping
    WHERE recorded_at <= :latest_credible_time
    ORDER BY assignment_id, recorded_at DESC
),

changed_status AS (
    INSERT INTO truck_statuses AS stored
        (assignment_id, status, status_since, lat, lng, updated_at, location_issue)
    SELECT DISTINCT ON (upload.assignment_id)
        upload.assignment_id,
        :initial_status,
        open_shift.started_at,
        lat,
        lng,
        -- A slightly fast clock must not block the pings that follow.
        CASE WHEN recorded_at > :now THEN :now ELSE recorded_at END,
        location_issue
    FROM upload
    CROSS JOIN LATERAL (
        SELECT started_at FROM shifts
        WHERE shifts.assignment_id = upload.assignment_id AND shifts.ended_at IS NULL
        LIMIT 1
    ) AS open_shift
    LEFT JOIN latest_ping ON latest_ping.assignment_id = upload.assignment_id
    ORDER BY upload.assignment_id, upload.upload_index DESC
    ON CONFLICT (assignment_id) DO UPDATE SET
        lat = CASE WHEN excluded.updated_at >= coalesce(stored.updated_at, '-infinity')
            THEN excluded.lat ELSE stored.lat END,
        lng = CASE WHEN excluded.updated_at >= coalesce(stored.updated_at, '-infinity')
            THEN excluded.lng ELSE stored.lng END,
        updated_at = greatest(excluded.updated_at, stored.updated_at),
        location_issue = excluded.location_issue
    WHERE excluded.updated_at >= coalesce(stored.updated_at, '-infinity')
        OR excluded.location_issue IS DISTINCT FROM stored.location_issue
    RETURNING assignment_id
)

SELECT
    upload_index,
    assignment_id IN (SELECT assignment_id FROM changed_status) AS has_changed,
    state = 'ended' AS has_ended,
    ended_at,
    end_reason,
    is_late AND (
        SELECT true FROM tickets WHERE tickets.assignment_id = upload.assignment_id LIMIT 1
    ) IS NOT NULL AS needs_ticket_recheck,
    -- A removed driver may upload, but reads nothing.
    CASE WHEN is_member THEN (
        SELECT user_id FROM notifications
        WHERE notifications.user_id = upload.user_id AND delivered_at IS NULL
        LIMIT 1
    ) END AS notified_user_id
FROM upload
