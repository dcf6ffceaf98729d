// The totals of `studyDayOf`, aggregated in PostgreSQL so that a push never loads
// a date's logs, whose number is unbounded.
const SELECT_STUDY_DAYS = `
  WITH logs AS (
    SELECT local_date, id, kind, voids, grade, was_new FROM review_logs
    WHERE user_id = $1 AND local_date = ANY($2)
  ), flagged_logs AS (
    SELECT *, kind <> 'void' AND (local_date, id) NOT IN (
      SELECT local_date, voids FROM logs WHERE kind = 'void'
    ) AS is_counted
    FROM logs
  )
  SELECT local_date AS date,
    count(*) FILTER (WHERE is_counted AND was_new AND kind <> 'known')::integer AS "newCount",
    count(*) FILTER (WHERE is_counted)::integer AS "reviewCount",
    coalesce(avg((grade <> 'again')::integer::float) FILTER (WHERE is_counted), 0) AS "correctRate"
  FROM flagged_logs
  GROUP BY local_date
  ORDER BY local_date`;

/** Returns the study day of each of `dates` that has logs. */
export const deriveStudyDays = async (manager, userId, dates) =>
  dates.length > 0 ? manager.query(SELECT_STUDY_DAYS, [userId, dates]) : [];
