-- Sets the status and the position of a truck, each unless a later one is stored.
-- A NULL updated_at means that the status has no position.
INSERT INTO truck_statuses AS stored (assignment_id, status, status_since, lat, lng, updated_at)
VALUES (:assignment_id, :status, :status_since, :lat, :lng, :updated_at)
ON CONFLICT (assignment_id) DO UPDATE SET
    status = CASE WHEN :at >= stored.status_since THEN excluded.status ELSE stored.status END,
    status_since = CASE WHEN :at >= stored.status_since
        THEN excluded.status_since ELSE stored.status_since END,
    lat = CASE WHEN :at > coalesce(stored.updated_at, '-infinity')
        THEN coalesce(excluded.lat, stored.lat) ELSE stored.lat END,
    lng = CASE WHEN :at > coalesce(stored.updated_at, '-infinity')
        THEN coalesce(excluded.lng, stored.lng) ELSE stored.lng END,
    updated_at = CASE WHEN :at > coalesce(stored.updated_at, '-infinity')
        THEN coalesce(excluded.updated_at, stored.updated_at) ELSE stored.updated_at END
