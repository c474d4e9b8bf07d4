import sql from "sql-template-tag";

// Columns are listed one by one, so that a new column is not exported by accident. Other users
// appear only as ids.

function buildJobStatements(userId) {
  return {
    jobs: sql`
      SELECT id, type, title, description, city, district, venue_name AS "venueName",
        venue_lat AS "venueLat", venue_lng AS "venueLng", start_at AS "startAt",
        duration_min AS "durationMin", fee_kurus AS "feeKurus", status, created_at AS "createdAt"
      FROM jobs WHERE owner_id = ${userId} ORDER BY start_at`,
    caseDetails: sql`
      SELECT job_id AS "jobId", court, file_number AS "fileNumber",
        represented_side AS "representedSide", instructions
      FROM case_details JOIN jobs ON jobs.id = job_id WHERE owner_id = ${userId} ORDER BY start_at`,
    applications: sql`
      SELECT job_id AS "jobId", message, status, created_at AS "createdAt"
      FROM applications WHERE applicant_id = ${userId} ORDER BY created_at`,
    assignments: sql`
      SELECT job_id AS "jobId", (SELECT title FROM jobs WHERE jobs.id = job_id) AS "jobTitle",
        owner_id AS "ownerId", assignee_id AS "assigneeId", fee_kurus AS "feeKurus",
        expenses_kurus AS "expensesKurus", report_summary AS "reportSummary",
        next_hearing_at AS "nextHearingAt", created_at AS "createdAt", ended_at AS "endedAt",
        paid_at AS "paidAt", received_at AS "receivedAt"
      FROM assignments WHERE owner_id = ${userId} OR assignee_id = ${userId}
      ORDER BY sequence_number`,
    jobActions: sql`
      SELECT job_id AS "jobId", action, reason, note, created_at AS "createdAt"
      FROM job_events
      WHERE actor_id = ${userId} AND job_id IN (
        SELECT id FROM jobs WHERE owner_id = ${userId}
        UNION SELECT job_id FROM applications WHERE applicant_id = ${userId}
      )
      ORDER BY sequence_number`,
    uploadedFiles: sql`
      SELECT job_id AS "jobId", kind, file_name AS "fileName", octet_length(content) AS "sizeBytes",
        attachments.created_at AS "createdAt"
      FROM attachments JOIN assignments ON assignments.id = assignment_id
      WHERE uploader_id = ${userId} AND (owner_id = ${userId} OR assignee_id = ${userId})
      ORDER BY attachments.created_at`,
    writtenReviews: sql`
      SELECT job_id AS "jobId", target_id AS "targetId", stars, comment, created_at AS "createdAt"
      FROM reviews WHERE author_id = ${userId} ORDER BY created_at`,
    receivedReviews: sql`
      SELECT job_id AS "jobId", author_id AS "authorId", stars, comment, created_at AS "createdAt"
      FROM reviews WHERE target_id = ${userId} AND NOT hidden ORDER BY created_at`,
    notes: sql`
      SELECT job_id AS "jobId", text, updated_at AS "updatedAt"
      FROM calendar_notes WHERE user_id = ${userId} ORDER BY sequence_number`,
    alarms: sql`
      SELECT job_id AS "jobId", minutes_before AS "minutesBefore"
      FROM alarms WHERE user_id = ${userId} ORDER BY job_id, minutes_before`,
  };
}

function buildAccountStatements(userId) {
  return {
    threads: sql`
      SELECT id, job_id AS "jobId", venue_name AS "venueName", last_at AS "lastAt",
        coalesce(nullif(first_member_id, user_id), second_member_id) AS "counterpartId"
      FROM thread_members JOIN threads ON threads.id = thread_id
      WHERE user_id = ${userId} AND listed_at IS NOT NULL ORDER BY listed_at`,
    sentMessages: sql`
      SELECT thread_id AS "threadId", text, sent_at AS "sentAt"
      FROM thread_members JOIN messages USING (thread_id)
      WHERE user_id = ${userId} AND sender_id = ${userId} ORDER BY thread_id, sequence`,
    notifications: sql`
      SELECT type, job_id AS "jobId", created_at AS "createdAt", read_at AS "readAt"
      FROM notifications WHERE user_id = ${userId} ORDER BY sequence_number`,
    presences: sql`
      SELECT venues.name AS "venueName", expires_at AS "expiresAt"
      FROM presences JOIN venues ON venues.id = venue_id WHERE user_id = ${userId}`,
    cityFollows: sql`
      SELECT city, districts, types, city_alerts_enabled AS "alertsEnabled",
        city_follows.created_at AS "createdAt"
      FROM city_follows JOIN users ON users.id = user_id WHERE user_id = ${userId} ORDER BY city`,
    purchases: sql`
      SELECT platform, product_id AS "productId", expires_at AS "expiresAt",
        is_revoked AS "isRevoked"
      FROM purchases WHERE user_id = ${userId} ORDER BY expires_at`,
    entitlementGrants: sql`
      SELECT entitlement, expires_at AS "expiresAt"
      FROM entitlement_grants WHERE user_id = ${userId} ORDER BY entitlement`,
    blocks: sql`
      SELECT blocked_id AS "userId", created_at AS "createdAt"
      FROM blocks WHERE blocker_id = ${userId} ORDER BY created_at`,
    abuseReports: sql`
      SELECT target_type AS "targetType", target_id AS "targetId", reason, note,
        created_at AS "createdAt"
      FROM abuse_reports WHERE reporter_id = ${userId} ORDER BY created_at`,
    sessions: sql`
      SELECT push_platform AS "pushPlatform", created_at AS "createdAt", last_used_at AS "lastUsedAt"
      FROM sessions WHERE user_id = ${userId} ORDER BY created_at`,
  };
}

/** Returns the statement that selects each section of the export of `userId`, by section name. */
export function buildExportStatements(userId) {
  return { ...buildJobStatements(userId), ...buildAccountStatements(userId) };
}
